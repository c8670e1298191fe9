const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// inlineRequires evaluates a module on first use, which keeps import, zip and PDF code out of launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// jschardet's default build imports node:zlib; the build under its "browser" condition does not.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === "jschardet" ? { ...context, unstable_conditionNames: ["browser"] } : context,
    moduleName,
    platform,
  );

module.exports = config;
