const mobile = require('../../mobile/jest.config');

/** Metro resolves `import()` by itself; Jest needs it turned into `require`. */
function transformOf(preset) {
  const [pattern, [, options]] = Object.entries(require(`${preset}/jest-preset`).transform).find(
    ([, [name]]) => name === 'babel-jest',
  );
  return {
    [pattern]: [
      require.resolve('./compileOnce'),
      { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  };
}

// The app's own tests and this folder's, in one process, so that the app is compiled once.
module.exports = {
  ...mobile,
  maxWorkers: 1,
  projects: mobile.projects.map((project) => ({
    ...project,
    roots: ['<rootDir>', __dirname],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: transformOf(project.preset),
  })),
};
