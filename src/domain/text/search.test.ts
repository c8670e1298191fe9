import { createSearchFilter } from "./search";

const filterByName = createSearchFilter((person) => [person.name]);

test.each([
  ["helene", "Hélène"],
  ["doe john", "John De La Doe"],
  ["ابراهيم", "إبراهيم"],
  ["نوره", "نُورة"],
  ["مصطفي", "مصطفى"],
  ["小明", "王小明"],
  ["darcay", "François d’Arçay"],
  ["jean luc", "Jean-Luc"],
  ["jean-luc", "Jean Luc"],
  ["boeuf", "Zoé Bœuf"],
  ["H", "hélène"],
])("the query %s matches %s", (query, name) => {
  expect(filterByName([{ name }], query)).toEqual([{ name }]);
});

test("requires every term to match", () => {
  expect(filterByName([{ name: "John Doe" }], "john smith")).toEqual([]);
});
