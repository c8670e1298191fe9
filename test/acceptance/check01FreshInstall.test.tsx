import { ENTITY_TYPES } from "../../src/domain/workspace/entities";
import { renderApp } from "../renderApp";
import { getControl } from "../userActions";

test('check 1: a fresh install shows the empty dashboard with "Create event" and no records', async () => {
  const { readStoredData } = await renderApp();

  expect(getControl("Home", "tab")).toBeSelected();
  expect(getControl("Create event")).toBeOnTheScreen();
  expect(getControl("Add client")).toBeOnTheScreen();
  const data = await readStoredData();
  expect(ENTITY_TYPES.flatMap((type) => data[type])).toEqual([]);
});
