import { createProgressReporter } from "./createProgressReporter";

/** Reports each ratio after the given elapsed milliseconds, and returns the ratios shown. */
async function listShownRatios(reports) {
  const shownRatios: number[] = [];
  const report = createProgressReporter(new AbortController().signal, (ratio) => {
    shownRatios.push(ratio);
  });
  for (const { elapsedMs, ratio } of reports) {
    jest.spyOn(Date, "now").mockReturnValue(elapsedMs);
    await report(ratio);
  }
  return shownRatios;
}

afterEach(() => jest.restoreAllMocks());

test("shows at most one ratio in each interval", async () => {
  const shownRatios = await listShownRatios([
    { elapsedMs: 0, ratio: 0.1 },
    { elapsedMs: 100, ratio: 0.2 },
    { elapsedMs: 150, ratio: 0.3 },
    { elapsedMs: 200, ratio: 0.4 },
  ]);
  expect(shownRatios).toEqual([0.2, 0.4]);
});

test("rejects the first report after an abort", async () => {
  const controller = new AbortController();
  const report = createProgressReporter(controller.signal, jest.fn());
  controller.abort();
  await expect(report(0.5)).rejects.toThrow("aborted at ratio 0.5");
});
