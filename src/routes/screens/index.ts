import merge from "lodash/merge";
import { archiveScreens } from "./archiveScreens";
import { budgetScreens } from "./budgetScreens";
import { contactScreens } from "./contactScreens";
import { cueScreens } from "./cueScreens";
import { eventScreens } from "./eventScreens";
import { guestScreens } from "./guestScreens";
import { importScreens } from "./importScreens";
import { printScreens } from "./printScreens";
import { settingsScreens } from "./settingsScreens";
import { taskScreens } from "./taskScreens";
import type { ScreenLoaders } from "./screenLoaders";

export const SCREEN_LOADERS: Required<ScreenLoaders> = merge(
  { stack: {}, mainTabs: {}, eventTabs: {} },
  ...[
    archiveScreens,
    budgetScreens,
    contactScreens,
    cueScreens,
    eventScreens,
    guestScreens,
    importScreens,
    printScreens,
    settingsScreens,
    taskScreens,
  ],
);
