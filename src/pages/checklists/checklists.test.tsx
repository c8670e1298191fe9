import { fireEvent, screen } from "@testing-library/react-native";
import ReorderableList from "react-native-reorderable-list";
import {
  buildChecklist,
  buildChecklistItem,
  buildEvent,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import { fillField, getControl, getInput, pressControl } from "../../../test/userActions";

function renderChecklistsTab(checklists = []) {
  return renderApp({
    workspace: { events: [buildEvent()], checklists },
    route: ["EventDetail", { eventId, tab: "Checklists" }],
  });
}

async function openChecklist(labels = ["Exits", "Power", "Signs"]) {
  const items = labels.map((label, order) => buildChecklistItem({ label, order }));
  const app = await renderChecklistsTab([buildChecklist({ items })]);
  await pressControl("Venue walk-through");
  return {
    ...app,
    readLabels: async () =>
      (await app.readStoredData()).checklists[0].items.map((item) => item.label),
  };
}

async function submitItem(label) {
  await fillField("New item", label);
  fireEvent(getInput("New item"), "submitEditing");
  await flushUpdates();
}

async function chooseItemAction(itemLabel, actionLabel) {
  await pressControl(`More actions for ${itemLabel}`);
  await pressControl(actionLabel);
}

async function chooseListAction(actionLabel) {
  await pressControl("More actions");
  await pressControl(actionLabel);
}

describe("a checklist", () => {
  test("opens as soon as it is created", async () => {
    await renderChecklistsTab();
    await pressControl("New checklist");
    await fillField("Name", "Door kit");
    await pressControl("Create checklist");
    expect(screen.getByRole("heading", { name: "Door kit" })).toBeOnTheScreen();
  });

  test("shows its progress and next item on the tab", async () => {
    await openChecklist();
    await pressControl("Exits", "checkbox");
    await pressControl("Back");
    expect(getControl("Venue walk-through, Next: Power, 1 of 3")).toBeOnTheScreen();
  });

  test("is renamed", async () => {
    const { readStoredData } = await openChecklist();
    await chooseListAction("Rename checklist");
    await fillField("Name", "Site visit");
    await pressControl("Save");
    expect((await readStoredData()).checklists).toMatchObject([{ name: "Site visit" }]);
  });

  test("is unticked for reuse", async () => {
    await openChecklist();
    await pressControl("Exits", "checkbox");
    await chooseListAction("Untick all");
    expect(getControl("Exits", "checkbox")).not.toBeChecked();
  });

  test("closes when deleted, and returns on Undo", async () => {
    const { readLabels } = await openChecklist();
    await chooseListAction("Delete checklist");
    expect(screen.getByText("No checklists yet")).toBeOnTheScreen();
    await pressControl(/^Undo/);
    expect(await readLabels()).toEqual(["Exits", "Power", "Signs"]);
  });
});

describe("the new-item input", () => {
  test("adds items one after another", async () => {
    const { readLabels } = await openChecklist([]);
    await submitItem("Badges");
    await submitItem(" Pens ");
    expect(await readLabels()).toEqual(["Badges", "Pens"]);
  });

  test("clears and keeps the keyboard open after an item", async () => {
    await openChecklist([]);
    await submitItem("Badges");
    expect(getInput("New item").props).toMatchObject({ value: "", submitBehavior: "submit" });
  });

  test("keeps its text when the write fails", async () => {
    const { services } = await openChecklist();
    services.storage.isFull = true;
    await submitItem("Badges");
    expect(getInput("New item")).toHaveDisplayValue("Badges");
  });

  test("states the limit of a label that is too long", async () => {
    await openChecklist();
    await submitItem("x".repeat(121));
    expect(screen.getByText("Use at most 120 characters.")).toBeOnTheScreen();
  });

  test("states the limit of a full checklist", async () => {
    await openChecklist(Array.from({ length: 500 }, (_, index) => `Item ${index}`));
    await submitItem("Badges");
    expect(screen.getByText(/at most 500 items/)).toBeOnTheScreen();
  });

  test("asks before its text is discarded", async () => {
    await openChecklist();
    await fillField("New item", "Badges");
    await pressControl("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("an item", () => {
  test("is edited", async () => {
    const { readLabels } = await openChecklist();
    await chooseItemAction("Power", "Edit item");
    await fillField("Item", "Stage power");
    await pressControl("Save");
    expect(await readLabels()).toEqual(["Exits", "Stage power", "Signs"]);
  });

  test("returns to its index on Undo, even after another item was ticked", async () => {
    const { readLabels } = await openChecklist();
    await chooseItemAction("Power", "Delete item");
    expect(await readLabels()).toEqual(["Exits", "Signs"]);
    await pressControl("Signs", "checkbox");
    await pressControl(/^Undo/);
    expect(await readLabels()).toEqual(["Exits", "Power", "Signs"]);
  });

  test("moves from its menu", async () => {
    const { readLabels } = await openChecklist();
    await chooseItemAction("Signs", "Move up");
    expect(await readLabels()).toEqual(["Exits", "Signs", "Power"]);
  });

  test("moves by an accessibility action", async () => {
    const { readLabels } = await openChecklist();
    const event = { nativeEvent: { actionName: "Move down" } };
    fireEvent(getControl("Exits", "checkbox"), "accessibilityAction", event);
    await flushUpdates();
    expect(await readLabels()).toEqual(["Power", "Exits", "Signs"]);
  });

  test("moves when it is dropped", async () => {
    const { readLabels } = await openChecklist();
    fireEvent(screen.UNSAFE_getByType(ReorderableList), "reorder", { from: 0, to: 2 });
    await flushUpdates();
    expect(await readLabels()).toEqual(["Power", "Signs", "Exits"]);
  });

  test("returns to its index when the write of a drop fails", async () => {
    const { services } = await openChecklist();
    services.storage.isFull = true;
    fireEvent(screen.UNSAFE_getByType(ReorderableList), "reorder", { from: 0, to: 2 });
    await flushUpdates();
    const labels = screen.getAllByRole("checkbox").map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(["Exits", "Power", "Signs"]);
  });
});
