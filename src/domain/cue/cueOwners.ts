import uniqBy from "lodash/uniqBy";
import { memoizeByReference } from "../memoizeByReference";
import { compareNames } from "../text/compareNames";
import { normalizeSearchText } from "../text/search";
import type { Cue } from "./cue";

// "&" and an unspaced "/" occur inside one name: "Scène & Son", "A/V team".
const OWNER_SEPARATOR = /[,;،，、]|\s[/+]\s/;

function splitOwners({ owner = "" }: Cue): string[] {
  return owner
    .split(OWNER_SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => name !== "");
}

/** The distinct owners in alphabetical order, ignoring case and accents. "Karim, Léa" is two. */
export function listCueOwners(cues: readonly Cue[]): string[] {
  return uniqBy(cues.flatMap(splitOwners), normalizeSearchText).sort(compareNames);
}

const listOwnerKeys = memoizeByReference((cue: Cue) => splitOwners(cue).map(normalizeSearchText));

/** Keeps the cues that `owner` has or shares, and every cue when `owner` is undefined. */
export function filterCuesByOwner(cues: readonly Cue[], owner: string | undefined): readonly Cue[] {
  if (owner === undefined) return cues;
  const ownerKey = normalizeSearchText(owner);
  return cues.filter((cue) => listOwnerKeys(cue).includes(ownerKey));
}
