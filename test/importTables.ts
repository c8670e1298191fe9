import { buildEvent } from "../dev/samples/builders";
import { IMPORT_LISTS } from "../src/domain/import/importLists";
import { planImport } from "../src/domain/import/importPlan";
import { openTable } from "../src/domain/import/openTable";
import { createImportOptions } from "../src/domain/import/readList";
import { ignoreProgress } from "../src/domain/progress";

/** Plans the import of text or bytes into the default event: 16 October 2027, 19:00 to 02:00 in Paris. */
export async function planTable(kind, source, overrides = {}) {
  const { event = buildEvent(), language = "en", records, ...options } = overrides;
  const { layout } = await openTable(IMPORT_LISTS[kind], source, ignoreProgress);
  return planImport(kind, {
    options: { ...createImportOptions(layout), ...options },
    context: { event, language, defaultCategory: "Other" },
    records: { guests: [], cues: [], budgetLines: [], ...records },
    reportProgress: ignoreProgress,
  });
}

export async function readValues(kind, source, overrides?) {
  return (await planTable(kind, source, overrides)).entries.map(({ values }) => values);
}

export async function readGuestNames(source, overrides?) {
  return (await readValues("guests", source, overrides)).map(({ name }) => name);
}
