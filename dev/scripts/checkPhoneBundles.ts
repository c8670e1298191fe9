/** Exports the iOS and Android bundles, proves that they hold no development code, and prints their sizes. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./projectPaths";

const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$|react-native-web\/|iconsax-react-nativejs\/dist\/\w+\/index/;

const exportDirectory = path.join(OUTPUT_DIRECTORY, "phone");

// hermesc ships no binary for Linux on Arm.
const bytecodeFlags =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    exportDirectory,
    ...bytecodeFlags,
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: "inherit",
  },
);

for (const platform of ["ios", "android"]) {
  const directory = path.join(exportDirectory, "_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((fileName) => !fileName.endsWith(".map"));
  const bundlePath = path.join(directory, bundleName ?? "");
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `the ${platform} source map must list src/App.tsx relative to the project root`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle must not include ${forbiddenSources.join(", ")}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
}
