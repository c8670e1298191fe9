import { toSafeFileName } from "./fileNames";

test.each([
  ["Contrat été عقد 合同", "pdf", "Contrat été عقد 合同.pdf"],
  ["../../etc/passwd", "pdf", "etc passwd.pdf"],
  ['Quote #2: "A/B"?\n', "pdf", "Quote 2 A B.pdf"],
  ["Plan.PDF", "pdf", "Plan.pdf"],
  ["photo\u202egpj", "apk", "photogpj.apk"],
  ["CON", "csv", "CON_.csv"],
  ["...", "csv", "Cuebook.csv"],
  ["Notes", "", "Notes"],
])("converts %j with extension %j to %s", (text, extension, expectedName) => {
  expect(toSafeFileName(text, extension)).toBe(expectedName);
});

test("stays within 255 bytes without splitting a surrogate pair", () => {
  expect(toSafeFileName("🎉".repeat(120), "pdf")).toBe(`${"🎉".repeat(60)}.pdf`);
});
