import type { TFunction } from "i18next";
import type { z } from "zod";

/** The `message` that a domain schema gives to a rule of its own. */
const RULE_NAMES = ["endBeforeStart", "invalidEmail", "invalidPhone"] as const;

export function describeIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  const ruleName = RULE_NAMES.find((name) => name === issue.message);
  if (ruleName !== undefined) return t(`common.validation.${ruleName}`);

  switch (issue.code) {
    case "too_small":
      return issue.origin === "string"
        ? t("common.validation.required")
        : t("common.validation.tooSmall", { limit: Number(issue.minimum) });
    case "too_big": {
      const limit = Number(issue.maximum);
      if (issue.origin === "string") return t("common.validation.tooLong", { limit });
      if (issue.origin === "array") return t("common.validation.tooMany", { limit });
      return t("common.validation.tooLarge", { limit });
    }
    case "invalid_type":
      return issue.input === undefined
        ? t("common.validation.required")
        : t("common.validation.wholeNumber");
    default:
      return t("common.validation.invalid");
  }
}
