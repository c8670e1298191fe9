import { buildCue } from "../../../dev/samples/builders";
import { filterCuesByOwner, listCueOwners } from "./cueOwners";

function buildCues(...owners) {
  return owners.map((owner) => buildCue({ owner }));
}

test("lists each owner once, whatever the case and accents", () => {
  expect(listCueOwners(buildCues("Léa", undefined, "Karim", "lea"))).toEqual(["Karim", "Léa"]);
});

test.each(["Karim, Léa", "Karim / Léa", "Karim + Léa", "Karim، Léa", "Karim、Léa"])(
  "reads two owners in %s",
  (owner) => expect(listCueOwners(buildCues(owner))).toEqual(["Karim", "Léa"]),
);

test.each(["Scène & Son", "A/V team"])("reads one owner in %s", (owner) => {
  expect(listCueOwners(buildCues(owner))).toEqual([owner]);
});

test("keeps the cues that an owner has or shares", () => {
  const cues = buildCues("Léa", "Léandre", "Karim, lea", undefined);
  expect(filterCuesByOwner(cues, "Léa")).toEqual([cues[0], cues[2]]);
});
