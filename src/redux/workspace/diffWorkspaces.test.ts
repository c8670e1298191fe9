import fc from "fast-check";
import difference from "lodash/difference";
import range from "lodash/range";
import { buildGuest } from "../../../dev/samples/builders";
import { diffTables, subtractChunks } from "./diffWorkspaces";

const guests = range(6).map(() => buildGuest());

test("subtractChunks returns exactly the chunks that the other table lacks", () => {
  const chunkLists = fc.shuffledSubarray(guests.map((guest) => [guest]));
  fc.assert(
    fc.property(chunkLists, chunkLists, (chunks, otherChunks) => {
      expect(subtractChunks({ event: chunks }, { event: otherChunks })).toEqual(
        difference(chunks, otherChunks),
      );
    }),
    { seed: 1 },
  );
});

test("diffTables reports an edited record and none of the others in its chunk", () => {
  const before = guests[2]!;
  const after = { ...before, name: "Renamed" };
  const editedGuests = guests.map((guest) => (guest === before ? after : guest));

  expect(diffTables({ event: [guests] }, { event: [editedGuests] })).toEqual([{ before, after }]);
});

test("diffTables ignores the records that a removal moves to another index", () => {
  expect(diffTables({ event: [guests] }, { event: [guests.slice(1)] })).toEqual([
    { before: guests[0] },
  ]);
});
