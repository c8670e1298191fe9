import { archive } from "./archive";
import { budget } from "./budget";
import { checklists } from "./checklists";
import { common } from "./common";
import { contacts } from "./contacts";
import { csvExport } from "./csvExport";
import { cues } from "./cues";
import { dashboard } from "./dashboard";
import { documents } from "./documents";
import { events } from "./events";
import { guests } from "./guests";
import { imports } from "./imports";
import { incidents } from "./incidents";
import { launch } from "./launch";
import { liveConsole } from "./liveConsole";
import { photos } from "./photos";
import { print } from "./print";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { tasks } from "./tasks";
import { templates } from "./templates";

/** Each group holds the four languages. English defines the keys. */
export const MESSAGES = {
  archive,
  budget,
  checklists,
  common,
  contacts,
  csvExport,
  cues,
  dashboard,
  documents,
  events,
  guests,
  imports,
  incidents,
  launch,
  liveConsole,
  photos,
  print,
  reminders,
  settings,
  tasks,
  templates,
};
