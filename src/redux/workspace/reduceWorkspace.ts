import type { UnknownAction } from "@reduxjs/toolkit";
import { archiveSlice } from "../slices/archiveSlice";
import { budgetSlice } from "../slices/budgetSlice";
import { checklistsSlice } from "../slices/checklistsSlice";
import { contactsSlice } from "../slices/contactsSlice";
import { cuesSlice } from "../slices/cuesSlice";
import { documentsSlice } from "../slices/documentsSlice";
import { eventsSlice } from "../slices/eventsSlice";
import { guestsSlice } from "../slices/guestsSlice";
import { importsSlice } from "../slices/importsSlice";
import { incidentsSlice } from "../slices/incidentsSlice";
import { remindersSlice } from "../slices/remindersSlice";
import { settingsSlice } from "../slices/settingsSlice";
import { tasksSlice } from "../slices/tasksSlice";
import { undoSlice } from "../slices/undoSlice";
import type { Workspace } from "./workspace";

const SLICES = [
  archiveSlice,
  budgetSlice,
  checklistsSlice,
  contactsSlice,
  cuesSlice,
  documentsSlice,
  eventsSlice,
  guestsSlice,
  importsSlice,
  incidentsSlice,
  remindersSlice,
  settingsSlice,
  tasksSlice,
  undoSlice,
];

export function reduceWorkspace(workspace: Workspace, action: UnknownAction): Workspace {
  return SLICES.reduce((state, slice) => slice.reducer(state, action), workspace);
}
