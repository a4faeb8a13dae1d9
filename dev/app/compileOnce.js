const babelJest = require('babel-jest');

const compiled = new Map();

/**
 * babel-jest, with each file compiled once for both presets. Outside production, all that Expo's Babel preset takes from
 * a phone's platform is the value of `process.env.EXPO_OS`.
 */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, path, transformOptions) {
      const key = JSON.stringify([path, source, source.includes('EXPO_OS') && options.caller.platform]);
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, transformOptions));
      return compiled.get(key);
    },
  };
};
