const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "test/**", "e2e/**"];

const MISSING_ON_HERMES = [
  ...["toSorted", "toReversed", "toSpliced", "formatToParts"].map((property) => ({ property })),
  ...["RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
].map((restriction) => ({ ...restriction, message: "Hermes does not support this API." }));

const HERMES_SYNTAX = [
  { selector: "Property[key.name='signDisplay']", message: "Hermes on iOS lacks signDisplay." },
];
const COLOR_LITERAL = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
  message: "Take colours from the palette in src/theme.",
};

const FRAMEWORK_PACKAGES = "^(react|expo|@react|@expo|@reduxjs|i18next)";

/** Forbids value imports, from `files`, of the listed top-level directories and of `packageRegex`. */
function restrictImports(files, directories, packageRegex) {
  const patterns = [
    { regex: "^(\\.\\.?/)+(dev|test|bench)/", message: "The app ships without these directories." },
    { regex: "^iconsax-react-nativejs$", allowTypeImports: true, message: "Import icons singly." },
    { regex: "^lodash$", message: "Import lodash functions singly." },
    directories.length > 0 && {
      regex: `^(\\.\\./)+(${directories.join("|")})/`,
      allowTypeImports: true,
      message: "This import runs against the dependency direction in docs/architecture.md.",
    },
    packageRegex && {
      regex: packageRegex,
      allowTypeImports: true,
      message: "The domain imports no React, Redux or Expo.",
    },
  ].filter(Boolean);
  return {
    files,
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

const UI_DIRECTORIES = ["routes", "pages", "components", "hooks", "theme"];

module.exports = defineConfig([
  { ignores: ["output/", "**/.expo/", "android/", "ios/"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-empty": "error",
      // tsc checks these, several times faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["index.ts", "{src,dev,bench,plugins}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "no-restricted-properties": ["error", ...MISSING_ON_HERMES],
      "no-restricted-globals": [
        "error",
        "crypto",
        "Worker",
        "fetch",
        "XMLHttpRequest",
        "WebSocket",
      ],
      "no-restricted-syntax": ["error", ...HERMES_SYNTAX, COLOR_LITERAL],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: ["label", "title", "subtitle", "hint", "message", "placeholder", "aria-label"],
          },
          callees: { exclude: [".*"] },
        },
      ],
    },
  },
  { files: ["src/theme/**"], rules: { "no-restricted-syntax": ["error", ...HERMES_SYNTAX] } },
  restrictImports(["index.ts", "src/**/*.{ts,tsx}"], []),
  restrictImports(["src/routes/**"], ["infrastructure"]),
  restrictImports(["src/pages/**"], ["infrastructure", "routes"]),
  restrictImports(["src/{components,hooks,theme,i18n}/**"], ["infrastructure", "routes", "pages"]),
  restrictImports(["src/redux/**"], ["infrastructure", ...UI_DIRECTORIES]),
  restrictImports(["src/infrastructure/**"], ["redux", "i18n", ...UI_DIRECTORIES]),
  restrictImports(
    ["src/domain/**"],
    ["infrastructure", "redux", "i18n", ...UI_DIRECTORIES],
    FRAMEWORK_PACKAGES,
  ),
]);
