import { getExtension, proposeCategory, proposeTitle } from "./fileTypes";

test.each([
  ["Plan.v2.PDF", "pdf"],
  ["README", ""],
  ["notes.عربي", ""],
  ["a.b/../c", ""],
])("the extension of %s is %j", (fileName, expectedExtension) => {
  expect(getExtension(fileName)).toBe(expectedExtension);
});

test("proposeTitle removes the extension and underscores", () => {
  expect(proposeTitle("Catering_quote.pdf")).toBe("Catering quote");
});

test.each([
  ["FACTURE-2027-18.pdf", "application/pdf", "invoice"],
  ["عرض_سعر.pdf", "application/pdf", "quote"],
  ["场地合同.docx", "application/msword", "contract"],
  ["floor-plan.png", "image/png", "plan"],
  ["plants.jpg", "image/jpeg", "photo"],
  ["planning.xlsx", "application/zip", "other"],
])("proposeCategory for %s (%s) is %s", (fileName, mimeType, expectedCategory) => {
  expect(proposeCategory(fileName, mimeType)).toBe(expectedCategory);
});
