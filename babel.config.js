module.exports = function createBabelConfig(api) {
  // Jest has no inlineRequires; lazyImports gives tests the same evaluation on first use.
  const isTest = api.env("test");
  return {
    presets: [["babel-preset-expo", { lazyImports: isTest ? isLazyInTests : false }]],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};

function isLazyInTests(specifier) {
  return /Screen$|Tab$/.test(specifier);
}
