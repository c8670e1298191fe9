import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

/** Builds, screenshots and reports. Git ignores it. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "output");

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** The Expo CLI needs no account and sends no telemetry. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
