import type { PayloadAction } from "@reduxjs/toolkit";
import type { BudgetLine } from "../../domain/budget/budgetLine";
import type { Contact } from "../../domain/contact/contact";
import type { Cue } from "../../domain/cue/cue";
import { renumberCues } from "../../domain/cue/cueOrder";
import type { Guest } from "../../domain/guest/guest";
import type { BudgetValues } from "../../domain/import/budget/budgetList";
import { mergeBudgetLine } from "../../domain/import/budget/mergeBudgetLine";
import type { CueValues } from "../../domain/import/cues/cueList";
import type { GuestValues } from "../../domain/import/guests/guestList";
import { mergeGuest } from "../../domain/import/guests/mergeGuest";
import { normalizeSearchText } from "../../domain/text/search";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { linkSupplier } from "../workspace/linkSupplier";
import {
  findRecord,
  getRecords,
  getRecordsById,
  putRecords,
  removeRecords,
} from "../workspace/workspace";

/** A row updates the record that has its id, and creates that record when there is none. */
type ImportPayload<Row> = {
  eventId: string;
  rows: readonly (Row & { id: string })[];
  now: Instant;
};

type GuestImport = ImportPayload<{ values: GuestValues }> & { removedGuestIds: readonly string[] };
type CueImport = ImportPayload<{ values: CueValues }>;

/** newSupplierId identifies the contact to create when no supplier has the row's company name. */
type BudgetImport = ImportPayload<{ values: BudgetValues; newSupplierId: string }>;

export const importsSlice = createWorkspaceSlice("imports", {
  importGuests(draft, { payload }: PayloadAction<GuestImport>) {
    const { eventId, rows, removedGuestIds, now } = payload;
    if (findRecord(draft, "events", eventId) === undefined) return;
    const guestsById = getRecordsById(draft, "guests", eventId);
    const guests = rows.flatMap(({ id, values }): Guest | never[] => {
      const guest = guestsById.get(id);
      const nextGuest = guest ? mergeGuest(guest, values) : { ...values, id, eventId };
      return nextGuest === guest ? [] : { ...nextGuest, updatedAt: now };
    });
    const removedGuests = removedGuestIds
      .flatMap((id) => guestsById.get(id) ?? [])
      .filter(({ checkedInAt }) => checkedInAt === undefined);
    removeRecords(draft, "guests", removedGuests);
    putRecords(draft, "guests", guests);
  },

  importCues(draft, { payload: { eventId, rows, now } }: PayloadAction<CueImport>) {
    if (findRecord(draft, "events", eventId) === undefined) return;
    const existingCues = getRecords(draft, "cues", eventId);
    const newCues = rows.map(({ id, values }, index): Cue => ({
      ...values,
      id,
      eventId,
      originalPlannedAt: values.plannedAt,
      isFixed: false,
      status: "pending",
      order: existingCues.length + index,
      updatedAt: now,
    }));
    putRecords(draft, "cues", renumberCues(existingCues.concat(newCues)));
  },

  importBudgetLines(draft, { payload: { eventId, rows, now } }: PayloadAction<BudgetImport>) {
    if (findRecord(draft, "events", eventId) === undefined) return;
    const linesById = getRecordsById(draft, "budgetLines", eventId);
    const supplierIdsByName = new Map(
      getRecords(draft, "contacts")
        .filter(({ kind }) => kind === "supplier")
        .map(({ id, company }) => [normalizeSearchText(company), id]),
    );
    const newSuppliers: Contact[] = [];

    function resolveSupplierId(company: string, newId: string): string {
      const name = normalizeSearchText(company);
      const knownId = supplierIdsByName.get(name);
      if (knownId !== undefined) return knownId;
      supplierIdsByName.set(name, newId);
      newSuppliers.push({ id: newId, kind: "supplier", company, createdAt: now });
      return newId;
    }

    const lines = rows.map(({ id, values, newSupplierId }): BudgetLine => {
      const { category, label, supplier } = values;
      const line = linesById.get(id) ?? {
        id,
        eventId,
        category,
        label,
        plannedMinor: 0,
        payments: [],
      };
      const needsSupplier = supplier !== undefined && line.supplierId === undefined;
      return mergeBudgetLine(
        line,
        values,
        needsSupplier ? resolveSupplierId(supplier, newSupplierId) : undefined,
      );
    });
    putRecords(draft, "contacts", newSuppliers);
    putRecords(draft, "budgetLines", lines);
    for (const supplierId of new Set(lines.map((line) => line.supplierId))) {
      linkSupplier(draft, eventId, supplierId);
    }
  },
});

export const { importGuests, importCues, importBudgetLines } = importsSlice.actions;
