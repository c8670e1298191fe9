import type { TFunction } from "i18next";
import type { Settings } from "../domain/settings/settings";
import { createI18n } from "./createI18n";
import { createFormatters } from "./formatters";

/** For a message that follows a change of `settings`, when a component's own `t` is stale. */
export function createTranslator({ language, numberingSystem }: Settings): TFunction {
  return createI18n(createFormatters(language, numberingSystem)).t;
}
