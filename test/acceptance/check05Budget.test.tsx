import { screen, within } from "@testing-library/react-native";
import { buildBudgetLine, buildEvent, DEFAULT_EVENT_ID } from "../../dev/samples/builders";
import { LIGHT_PALETTE } from "../../src/theme/palette";
import { renderApp } from "../renderApp";
import { pressControl } from "../userActions";

function getFigure(label, value) {
  let stat = screen.getByText(label);
  while (!stat.props.accessible) stat = stat.parent;
  return within(stat).getByText(value);
}

test("check 5: the actual total excludes blank lines and a positive variance is red", async () => {
  await renderApp({
    workspace: {
      events: [buildEvent()],
      budgetLines: [
        buildBudgetLine({ plannedMinor: 100_000, actualMinor: 120_000 }),
        buildBudgetLine({ label: "Bar", plannedMinor: 50_000 }),
      ],
    },
    route: ["EventDetail", { eventId: DEFAULT_EVENT_ID }],
  });

  await pressControl("Budget", "tab");

  expect(getFigure("Planned", "€1,500.00")).toBeOnTheScreen();
  expect(getFigure("Actual", "€1,200.00")).toBeOnTheScreen();
  expect(getFigure("Forecast", "€1,700.00")).toBeOnTheScreen();
  expect(getFigure("Variance", "+€200.00")).toHaveStyle({ color: LIGHT_PALETTE.tones.danger.text });
});
