// A zone that no fixture uses exposes any code that reads the process's time zone.
process.env.TZ = "America/Los_Angeles";

const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@formatjs",
  "@exodus",
  "@reduxjs",
  "react-redux",
  "immer",
  "color",
];

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    // Metro resolves this entry to its source. Babel cannot workletize its CommonJS build.
    moduleNameMapper: {
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setupNativeMocks.js"],
    setupFilesAfterEnv: ["<rootDir>/test/setupScreenTests.ts"],
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/infrastructure/**/*.test.ts"],
  };
}

module.exports = {
  maxWorkers: "100%",
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/infrastructure/"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
