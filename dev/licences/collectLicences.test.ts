import path from "node:path";
import packageJson from "../../package.json";
import committedLicences from "../../src/pages/settings/licences.json";
import { collectLicences } from "./collectLicences";

test("the committed licences are current (npm run licences rewrites them)", () => {
  expect(committedLicences).toEqual(collectLicences(path.resolve(__dirname, "../..")));
});

test("every production dependency is listed", () => {
  const names = committedLicences.packages.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(packageJson.dependencies)));
});

test.each(["@expo-google-fonts/inter", "@expo-google-fonts/ibm-plex-sans-arabic"])(
  "%s carries the Open Font License",
  (fontPackage) => {
    const { packages, paragraphs } = committedLicences;
    const { paragraphIndices } = packages.find(({ name }) => name === fontPackage);
    expect(paragraphIndices.map((index) => paragraphs[index]).join()).toContain(
      "SIL OPEN FONT LICENSE",
    );
  },
);
