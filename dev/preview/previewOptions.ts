import { isRightToLeft, LANGUAGES, resolveLanguage } from "../../src/domain/settings/language";
import { SAMPLE_NAMES } from "../samples/sampleNames";

const parameters = new URLSearchParams(location.search);

function readChoice<Choice extends string>(
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  const value = parameters.get(name);
  const choice = choices.find((candidate) => candidate === value);
  if (value !== null && choice === undefined) {
    throw new RangeError(`${name} must be one of ${choices.join(", ")}, received ${value}`);
  }
  return choice;
}

export const DIRECTION_STORAGE_KEY = "cuebook-preview-direction";

const sample = readChoice("sample", SAMPLE_NAMES);
const languageTag = readChoice("language", LANGUAGES) ?? navigator.language;
const savedDirection = sample === undefined ? localStorage.getItem(DIRECTION_STORAGE_KEY) : null;

/** The preview's query parameters, with their defaults. */
export const previewOptions = {
  sample,
  languageTag,
  appearance: readChoice("appearance", ["light", "dark"] as const),
  now: parameters.get("now") ?? undefined,
  fontScale: Number(parameters.get("fontScale") ?? 1),
  isRightToLeft:
    savedDirection === null
      ? isRightToLeft(resolveLanguage(languageTag))
      : savedDirection === "rtl",
};
