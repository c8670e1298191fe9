import type { PayloadAction } from "@reduxjs/toolkit";
import type { Contact } from "../../domain/contact/contact";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { putRecords } from "../workspace/workspace";

export const contactsSlice = createWorkspaceSlice("contacts", {
  saveContact(draft, { payload: contact }: PayloadAction<Contact>) {
    putRecords(draft, "contacts", [contact]);
  },
});

export const { saveContact } = contactsSlice.actions;
