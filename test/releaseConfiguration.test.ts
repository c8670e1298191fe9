import { execFileSync } from "node:child_process";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "../dev/scripts/projectPaths";
import packageJson from "../package.json";
import { addBackupExclusion } from "../plugins/withoutIosBackup";

const config = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, APP_VARIANT: "" },
    encoding: "utf8",
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

function getGradleProperty(name) {
  return android.gradleProperties.find(({ key }) => key === name)?.value;
}

test.each([
  "INTERNET",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
])("removes the Android permission %s, also when a library declares it", (name) => {
  const declarations = manifest["uses-permission"].filter(
    ({ $ }) => $["android:name"] === `android.permission.${name}`,
  );
  expect(declarations.map(({ $ }) => $["tools:node"])).toEqual(["remove"]);
});

test("declares no microphone use on iOS", () => {
  expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
});

test("turns backups off on Android", () => {
  expect(application["android:allowBackup"]).toBe("false");
});

test("excludes the records from iOS backups", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("excludes the attachments from iOS backups in the installed Expo template", () => {
  const templatePath = require.resolve("expo/template.tgz");
  const appDelegate = execFileSync(
    "tar",
    ["-xzOf", templatePath, "package/ios/HelloWorld/AppDelegate.swift"],
    { encoding: "utf8" },
  );
  expect(config.plugins).toContain("./plugins/withoutIosBackup.ts");
  expect(addBackupExclusion(appDelegate)).toContain("isExcludedFromBackup = true");
});

test("has no push entitlement", () => {
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("links no ML Kit", () => {
  expect(getGradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
  expect(packageJson.expo.autolinking.android.buildFromSource).toContain("expo-camera");
});

test("raises Android's storage limit", () => {
  expect(getGradleProperty("AsyncStorage_db_size_in_MB")).toBe("1024");
});

test("supports tablets", () => {
  expect(config.ios.supportsTablet).toBe(true);
});

test("supports right-to-left layouts", () => {
  expect(application["android:supportsRtl"]).toBe("true");
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(["en", "fr", "ar", "zh-Hans"]);
});

test("leaves the layout direction to the app at launch", () => {
  expect(ios.infoPlist).not.toHaveProperty("ExpoLocalization_supportsRTL");
});

test("words the camera prompt in each of the four languages", () => {
  const prompts = Object.values(config.locales).map(
    (locale) => locale.ios.NSCameraUsageDescription,
  );
  expect(new Set(prompts).size).toBe(4);
});
