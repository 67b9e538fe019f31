const HAS_HOOKS = /testing-library|@\/test\/|fake-server/;

// Jest loads every module anew for each test file, so there one loads only when it is used. Jest cannot run `import()`.
const UNDER_JEST = {
  presets: [['babel-preset-expo', { lazyImports: (path) => !HAS_HOOKS.test(path) }]],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = (api) => (api.env('test') ? UNDER_JEST : { presets: ['babel-preset-expo'] });
