import { buildRunOfShow } from "../../../test/cueFixtures";
import { renumberCues, sortCues } from "./cueOrder";

function listTitles(cues) {
  return cues.map(({ title }) => title);
}

test("sortCues keeps a delayed cue before the fixed cue that it passed", () => {
  const cues = buildRunOfShow(["A", "20:30", 10], ["B", "20:10", 10, { isFixed: true }]);
  expect(listTitles(sortCues(cues))).toEqual(["A", "B"]);
});

test("sortCues uses planned times when an order value repeats", () => {
  const cues = buildRunOfShow(
    ["C", "20:20", 10],
    ["B", "20:10", 10],
    ["A", "20:00", 10, { order: 0 }],
  );
  expect(listTitles(sortCues(cues))).toEqual(["A", "B", "C"]);
});

test("renumberCues orders by planned time", () => {
  expect(renumberCues(buildRunOfShow(["B", "20:10", 10], ["A", "20:00", 10]))).toMatchObject([
    { title: "A", order: 0 },
    { title: "B", order: 1 },
  ]);
});

test("renumberCues keeps the reference of an unchanged cue", () => {
  const cues = buildRunOfShow(["A", "20:00", 10]);
  expect(renumberCues(cues)[0]).toBe(cues[0]);
});
