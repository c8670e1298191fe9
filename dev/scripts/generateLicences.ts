/** Usage: npm run licences, after any change to the production dependencies. */
import { writeFileSync } from "node:fs";
import path from "node:path";
import { collectLicences, LICENCES_PATH } from "../licences/collectLicences";
import { ROOT_DIRECTORY } from "./projectPaths";

const { packages, paragraphs } = collectLicences(ROOT_DIRECTORY);

/** One entry a line, which keeps the file small and its diffs readable. */
function formatArray(entries: readonly unknown[]): string {
  return `[\n${entries.map((entry) => JSON.stringify(entry)).join(",\n")}\n]`;
}

writeFileSync(
  path.join(ROOT_DIRECTORY, LICENCES_PATH),
  `{"packages":${formatArray(packages)},"paragraphs":${formatArray(paragraphs)}}\n`,
);
console.log(`${LICENCES_PATH}: ${packages.length} packages`);
