import type { Contact, ContactKind } from "../../domain/contact/contact";
import { memoizeByReference } from "../../domain/memoizeByReference";
import { compareNames } from "../../domain/text/compareNames";
import { getRecords, type Workspace } from "../workspace/workspace";

const sortByKind = memoizeByReference((contacts: readonly Contact[]) => {
  const sortedContacts = [...contacts].sort((first, second) =>
    compareNames(first.company, second.company),
  );
  return {
    client: sortedContacts.filter(({ kind }) => kind === "client"),
    supplier: sortedContacts.filter(({ kind }) => kind === "supplier"),
  };
});

/** Sorted by company. */
export function selectContactsOfKind(workspace: Workspace, kind: ContactKind): readonly Contact[] {
  return sortByKind(getRecords(workspace, "contacts"))[kind];
}
