import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Most licences share most paragraphs, so each paragraph is stored once. */
export type LicenceData = {
  packages: { name: string; licence: string; paragraphIndices: number[] }[];
  paragraphs: string[];
};

export const LICENCES_PATH = "src/pages/settings/licences.json";

/** The `packages` of package-lock.json, by directory. The project's own directory is "". */
type LockEntries = Record<string, { license?: string; dependencies?: Record<string, string> }>;

// Expo and React Native list their build tools as dependencies. None of these reaches the phone.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@types\//,
  /^metro(?!-runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro|plist|prebuild)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|commander|tinyglobby|xml2js|yargs)$/,
];

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** For a package that names its licence but ships no copy: a file that holds the standard terms. */
const STANDARD_TERMS_PATHS: Record<string, string> = {
  MIT: "node_modules/react/LICENSE",
  "MIT/X11": "node_modules/react/LICENSE",
  ISC: "node_modules/semver/LICENSE",
  "Apache-2.0": "node_modules/libphonenumber-js/LICENSE.Apache",
};

/** Node's lookup: the nearest node_modules directory that has the package. */
function resolveDependency(entries: LockEntries, fromDirectory: string, name: string): string {
  const directory = path.posix.join(fromDirectory, "node_modules", name);
  if (directory in entries) return directory;
  if (fromDirectory === "") throw new Error(`package-lock.json has no entry for ${name}`);
  const parentEnd = Math.max(0, fromDirectory.lastIndexOf("/node_modules/"));
  return resolveDependency(entries, fromDirectory.slice(0, parentEnd), name);
}

function listShippedPackages(entries: LockEntries): { name: string; directory: string }[] {
  const nameByDirectory = new Map([["", ""]]);
  // A Map's iterator also visits the entries that are added during the loop.
  for (const directory of nameByDirectory.keys()) {
    for (const name of Object.keys(entries[directory]?.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      nameByDirectory.set(resolveDependency(entries, directory, name), name);
    }
  }
  nameByDirectory.delete("");
  const packages = Array.from(nameByDirectory, ([directory, name]) => ({ name, directory }));
  return sortBy(uniqBy(packages, "name"), "name");
}

function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, "utf8")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");
}

function readLicenceParagraphs(
  rootDirectory: string,
  directory: string,
  licence: string,
): string[] {
  const packageDirectory = path.join(rootDirectory, directory);
  const fileNames = readdirSync(packageDirectory).filter((name) => LICENCE_FILE_PATTERN.test(name));
  if (fileNames.length > 0) {
    return fileNames.sort().flatMap((name) => readParagraphs(path.join(packageDirectory, name)));
  }
  const termsPath = STANDARD_TERMS_PATHS[licence];
  if (termsPath === undefined) {
    throw new Error(`${directory} has no licence file, and STANDARD_TERMS_PATHS lacks ${licence}`);
  }
  const { author } = JSON.parse(readFileSync(path.join(packageDirectory, "package.json"), "utf8"));
  const terms = readParagraphs(path.join(rootDirectory, termsPath)).filter(
    (paragraph) => !paragraph.startsWith("Copyright"),
  );
  return author ? [`Author: ${author.name ?? author}`, ...terms] : terms;
}

/** The licences of the production dependencies and of theirs, the bundled fonts included. */
export function collectLicences(rootDirectory: string): LicenceData {
  const lockJson = readFileSync(path.join(rootDirectory, "package-lock.json"), "utf8");
  const entries: LockEntries = JSON.parse(lockJson).packages;
  const paragraphs: string[] = [];

  function storeParagraph(paragraph: string): number {
    if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
    return paragraphs.indexOf(paragraph);
  }

  const packages = listShippedPackages(entries).map(({ name, directory }) => {
    const licence = entries[directory]?.license ?? "";
    const paragraphIndices = readLicenceParagraphs(rootDirectory, directory, licence).map(
      storeParagraph,
    );
    return { name, licence, paragraphIndices };
  });
  return { packages, paragraphs };
}
