// zustand's middleware mentions import.meta, which a classic script cannot hold.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
