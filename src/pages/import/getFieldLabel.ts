import type { TFunction } from "i18next";
import type { BudgetField } from "../../domain/import/budget/budgetColumns";
import type { CueField } from "../../domain/import/cues/cueColumns";
import type { GuestField } from "../../domain/import/guests/guestColumns";

/** `field` comes from the ListDefinition of any kind. */
export function getFieldLabel(field: string, t: TFunction): string {
  return t(`imports.fields.${field as GuestField | CueField | BudgetField}`);
}
