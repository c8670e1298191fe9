// Lets this file import the TypeScript config plugins.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { PERMISSION_PROMPTS } from "./plugins/permissionPrompts";
import packageJson from "./package.json";

const APPLICATION_ID = "app.cuebook";

// Only a development build may reach the network, and only to load its bundle from Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const BLOCKED_PERMISSIONS = [
  ...(isDevelopmentBuild ? [] : ["android.permission.INTERNET"]),
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.RECORD_AUDIO",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

const config: ExpoConfig = {
  name: "Cuebook",
  slug: "cuebook",
  version: packageJson.version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  locales: Object.fromEntries(
    Object.entries(PERMISSION_PROMPTS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#EA7600",
    },
  },
  plugins: [
    // Listed first, so that it runs after expo-notifications has added the entitlement.
    "./plugins/withoutPush.ts",
    "./plugins/withoutIosBackup.ts",
    "./plugins/withStorageLimit.ts",
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#EA7600" }],
    [
      "expo-camera",
      {
        cameraPermission: PERMISSION_PROMPTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PERMISSION_PROMPTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_PROMPTS.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F2F2F7",
        dark: { backgroundColor: "#141210" },
      },
    ],
  ],
};

export default config;
