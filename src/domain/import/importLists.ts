import { budgetList } from "./budget/budgetList";
import { cueList } from "./cues/cueList";
import { guestList } from "./guests/guestList";
import type { ImportKind, ListDefinition } from "./listDefinition";

export const IMPORT_LISTS: Record<ImportKind, ListDefinition> = {
  guests: guestList,
  cues: cueList,
  budget: budgetList,
};
