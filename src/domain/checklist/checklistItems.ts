import clamp from "lodash/clamp";
import sortBy from "lodash/sortBy";
import { MAX_CHECKLIST_ITEMS } from "../limits";
import type { ChecklistItem } from "./checklist";

export function sortItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return sortBy(items, "order");
}

/** Inserts at `index` of the sorted `items`, clamped to their bounds, and rewrites `order`. */
export function insertItem(
  items: readonly ChecklistItem[],
  item: ChecklistItem,
  index: number,
): ChecklistItem[] {
  const nextItems = items.filter(({ id }) => id !== item.id);
  nextItems.splice(clamp(index, 0, nextItems.length), 0, item);
  return nextItems.map((entry, order) => (entry.order === order ? entry : { ...entry, order }));
}

export function moveItem(
  items: readonly ChecklistItem[],
  { itemId, index }: { itemId: string; index: number },
): ChecklistItem[] {
  const item = items.find(({ id }) => id === itemId);
  return item === undefined ? [...items] : insertItem(items, item, index);
}

export function isChecklistFull(items: readonly ChecklistItem[]): boolean {
  return items.length >= MAX_CHECKLIST_ITEMS;
}
