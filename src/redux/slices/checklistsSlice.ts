import type { PayloadAction } from "@reduxjs/toolkit";
import type { ChecklistItem } from "../../domain/checklist/checklist";
import {
  insertItem,
  isChecklistFull,
  moveItem,
  sortItems,
} from "../../domain/checklist/checklistItems";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, putRecords, removeRecords, type Workspace } from "../workspace/workspace";

export type ChecklistIds = { eventId: string; checklistId: string };

type ChecklistAction<Fields = unknown> = PayloadAction<ChecklistIds & Fields>;
type ItemChanges = Partial<Pick<ChecklistItem, "label" | "checked">>;

/** `update` receives the items in display order. */
function updateItems(
  draft: Workspace,
  { eventId, checklistId }: ChecklistIds,
  update: (items: readonly ChecklistItem[]) => readonly ChecklistItem[],
): void {
  const checklist = findRecord(draft, "checklists", checklistId, eventId);
  if (checklist === undefined) return;
  const items = [...update(sortItems(checklist.items))];
  putRecords(draft, "checklists", [{ ...checklist, items }]);
}

export const checklistsSlice = createWorkspaceSlice("checklists", {
  createChecklist(draft, { payload }: ChecklistAction<{ name: string }>) {
    const { eventId, checklistId, name } = payload;
    if (findRecord(draft, "events", eventId) === undefined) return;
    putRecords(draft, "checklists", [{ id: checklistId, eventId, name, items: [] }]);
  },

  renameChecklist(draft, { payload }: ChecklistAction<{ name: string }>) {
    const checklist = findRecord(draft, "checklists", payload.checklistId, payload.eventId);
    if (checklist) putRecords(draft, "checklists", [{ ...checklist, name: payload.name }]);
  },

  deleteChecklist(draft, { payload }: ChecklistAction) {
    const checklist = findRecord(draft, "checklists", payload.checklistId, payload.eventId);
    if (checklist) removeRecords(draft, "checklists", [checklist]);
  },

  uncheckChecklist(draft, { payload }: ChecklistAction) {
    updateItems(draft, payload, (items) => items.map((item) => ({ ...item, checked: false })));
  },

  /** Appends the item when `index` is absent. */
  addChecklistItem(
    draft,
    { payload }: ChecklistAction<{ item: Omit<ChecklistItem, "order">; index?: number }>,
  ) {
    updateItems(draft, payload, (items) => {
      const order = payload.index ?? items.length;
      return isChecklistFull(items) ? items : insertItem(items, { ...payload.item, order }, order);
    });
  },

  updateChecklistItem(
    draft,
    { payload }: ChecklistAction<{ itemId: string; changes: ItemChanges }>,
  ) {
    updateItems(draft, payload, (items) =>
      items.map((item) => (item.id === payload.itemId ? { ...item, ...payload.changes } : item)),
    );
  },

  moveChecklistItem(draft, { payload }: ChecklistAction<{ itemId: string; index: number }>) {
    updateItems(draft, payload, (items) => moveItem(items, payload));
  },

  deleteChecklistItem(draft, { payload }: ChecklistAction<{ itemId: string }>) {
    updateItems(draft, payload, (items) => items.filter(({ id }) => id !== payload.itemId));
  },
});

export const {
  createChecklist,
  renameChecklist,
  deleteChecklist,
  uncheckChecklist,
  addChecklistItem,
  updateChecklistItem,
  moveChecklistItem,
  deleteChecklistItem,
} = checklistsSlice.actions;
