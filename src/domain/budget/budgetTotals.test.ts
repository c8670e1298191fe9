import { buildBudgetLine } from "../../../dev/samples/builders";
import { MAX_AMOUNT_MINOR } from "../limits";
import { groupBudgetLines, suggestCategories } from "./budgetCategories";
import { canSumBudget, computeBudgetTotals } from "./budgetTotals";

function buildMaximumLines(lineCount) {
  return Array(lineCount).fill(buildBudgetLine({ plannedMinor: MAX_AMOUNT_MINOR }));
}

describe("computeBudgetTotals", () => {
  test("excludes a line with no actual amount from the actual total and the variance", () => {
    const lines = [
      buildBudgetLine({ plannedMinor: 100_000, actualMinor: 120_000 }),
      buildBudgetLine({ plannedMinor: 50_000 }),
    ];
    expect(computeBudgetTotals(lines)).toEqual({
      plannedMinor: 150_000,
      actualMinor: 120_000,
      varianceMinor: 20_000,
      forecastMinor: 170_000,
    });
  });

  test("counts zero as an actual amount", () => {
    const totals = computeBudgetTotals([buildBudgetLine({ plannedMinor: 500, actualMinor: 0 })]);
    expect(totals).toMatchObject({ varianceMinor: -500, forecastMinor: 0 });
  });

  test("subtracts a negative line", () => {
    const lines = [1_000, -200].map((plannedMinor) => buildBudgetLine({ plannedMinor }));
    expect(computeBudgetTotals(lines).forecastMinor).toBe(800);
  });

  test("throws when a total is not a safe integer", () => {
    expect(() => computeBudgetTotals(buildMaximumLines(901))).toThrow(RangeError);
  });
});

test.each([
  [900, true],
  [901, false],
])("canSumBudget of %d maximum amounts is %s", (lineCount, expected) => {
  expect(canSumBudget(buildMaximumLines(lineCount))).toBe(expected);
});

describe("groupBudgetLines", () => {
  test("puts the largest forecast first", () => {
    const groups = groupBudgetLines([
      buildBudgetLine({ category: "Venue", plannedMinor: 200 }),
      buildBudgetLine({ category: "Catering", plannedMinor: 100, actualMinor: 300 }),
    ]);
    expect(groups.map(({ category }) => category)).toEqual(["Catering", "Venue"]);
  });

  test("merges categories that differ only in case", () => {
    const lines = ["Venue", "venue"].map((category) => buildBudgetLine({ category }));
    expect(groupBudgetLines(lines)).toMatchObject([
      { category: "Venue", totals: { plannedMinor: 200_000 } },
    ]);
  });
});

describe("suggestCategories", () => {
  const candidates = ["Décoration", "Lieu", "lieu", "Traiteur"];

  test("narrows to the typed text, ignoring accents", () => {
    expect(suggestCategories(candidates, "deco")).toEqual(["Décoration"]);
  });

  test("keeps every distinct candidate once one is chosen", () => {
    expect(suggestCategories(candidates, "Lieu")).toEqual(["Décoration", "Lieu", "Traiteur"]);
  });
});
