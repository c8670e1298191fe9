import { normalizeValueText } from "./normalizeValueText";

const TOTAL_WORD =
  "(?:(?:grand|sub|sous|s/|ss)[ -]?)?(?:totals?|totaux)|(?:ال)?مجموع|(?:ال)?اجمالي";
const TOTAL_LABEL = new RegExp(
  `^(?:${TOTAL_WORD})(?![a-z])|[ -](?:${TOTAL_WORD}) ?:?$|^sum:?$|[合小总共] ?计|总额`,
);
const BARE_TOTAL_LABEL = new RegExp(`^(?:${TOTAL_WORD}|[合小总共] ?计)[ :\\d]*$`);

/** True for "Total", "Sous-total traiteur", "Catering total" and "小计". */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(normalizeValueText(text));
}

/** True for "Total" and "Total: 45", and false for a name that only contains the word. */
export function isBareTotalLabel(text: string): boolean {
  return BARE_TOTAL_LABEL.test(text.toLowerCase().replace("إ", "ا"));
}
