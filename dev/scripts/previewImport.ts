import camelCase from "lodash/camelCase";
import kebabCase from "lodash/kebabCase";
import mapKeys from "lodash/mapKeys";
import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";
import { z } from "zod";
import { currencySchema, timeZoneSchema } from "../../src/domain/fieldSchemas";
import { IMPORT_LISTS } from "../../src/domain/import/importLists";
import { QUESTION_OPTIONS, type Question } from "../../src/domain/import/listDefinition";
import { openTable } from "../../src/domain/import/openTable";
import { createImportOptions, readList } from "../../src/domain/import/readList";
import { checkImportSize } from "../../src/domain/import/table/readTable";
import { findUnmappedFields, guessSheetLayout } from "../../src/domain/import/tableLayout";
import { ignoreProgress } from "../../src/domain/progress";
import { LANGUAGES } from "../../src/domain/settings/language";
import { toInstant, toLocalDateTime } from "../../src/domain/time/zonedTime";
import { imports } from "../../src/i18n/messages/imports";

const USAGE = `Usage: npm run --silent import:preview -- guests|cues|budget FILE
  [--language L] [--currency C] [--start 2027-10-16T19:00] [--time-zone Z] [--sheet NAME]
  [--date-order O] [--clock-format F] [--duration-format F] [--decimal-separator S]`;

const optionsSchema = z.object({
  language: z.enum(LANGUAGES).default("en"),
  currency: currencySchema.default("EUR"),
  start: z.iso.datetime({ local: true, precision: -1 }).optional(),
  timeZone: timeZoneSchema.default("UTC"),
  sheet: z.string().optional(),
  dateOrder: z.enum(QUESTION_OPTIONS.dateOrder).optional(),
  clockFormat: z.enum(QUESTION_OPTIONS.clockFormat).optional(),
  durationFormat: z.enum(QUESTION_OPTIONS.durationFormat).optional(),
  decimalSeparator: z.enum(QUESTION_OPTIONS.decimalSeparator).optional(),
});

const argumentsSchema = optionsSchema.extend({
  kind: z.enum(["guests", "cues", "budget"]),
  file: z.string(),
});

function parseArguments(): z.output<typeof argumentsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [kebabCase(name), { type: "string" }]),
    ),
  });
  const [kind, file] = positionals;
  const options = mapKeys(values, (_, name) => camelCase(name));
  const result = argumentsSchema.safeParse({ ...options, kind, file });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

function describeQuestion({ id, rowNumber, text }: Question): string {
  return `row ${rowNumber}: "${text}" is ambiguous; pass --${kebabCase(id)} ${QUESTION_OPTIONS[id].join("|")}`;
}

async function previewImport(): Promise<void> {
  const { kind, file, language, currency, start, timeZone, sheet, ...answers } = parseArguments();
  const list = IMPORT_LISTS[kind];
  checkImportSize(statSync(file).size);
  const table = await openTable(list, readFileSync(file), ignoreProgress);

  const namedSheet = table.sheets.find(({ name }) => name === sheet);
  if (sheet !== undefined && namedSheet === undefined) {
    throw new Error(`--sheet must be one of: ${table.sheets.map(({ name }) => name).join(", ")}`);
  }
  const layout = namedSheet ? guessSheetLayout(list, namedSheet) : table.layout;
  const unmappedFields = findUnmappedFields(list, layout.mapping);
  if (unmappedFields) throw new Error(`no column found for ${unmappedFields.join(" or ")}`);

  const startAt = toInstant(start ?? toLocalDateTime(new Date().toISOString(), timeZone), timeZone);
  const context = {
    event: { startAt, endAt: startAt, timeZone, currency },
    language,
    defaultCategory: imports[language].defaultCategory,
  };
  const options = { ...createImportOptions(layout), answers };
  const { entries, skippedRows, warnings, questions } = await readList(
    list,
    options,
    context,
    ignoreProgress,
  );

  const openQuestions = questions.filter(({ answer }) => answer === undefined);
  if (openQuestions.length > 0) throw new Error(openQuestions.map(describeQuestion).join("\n"));
  for (const question of questions.filter(({ id }) => answers[id] === undefined)) {
    console.warn(`${describeQuestion(question)} (read as ${question.answer})`);
  }
  for (const { rowNumber, reason, text } of warnings) {
    console.warn(`row ${rowNumber}: ${reason}: ${text}`);
  }
  const output = {
    records: entries.map(({ values }) => values),
    skippedRows: skippedRows.map(({ rowNumber, reason }) => ({ rowNumber, reason })),
  };
  console.log(JSON.stringify(output, null, 2));
}

previewImport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
