import { ConsoleScreen } from "../../pages/console/ConsoleScreen";
import { CueEditorScreen } from "../../pages/cues/CueEditorScreen";
import { RunOfShowScreen } from "../../pages/cues/RunOfShowScreen";
import { DayJTab } from "../../pages/dayJ/DayJTab";
import type { ScreenLoaders } from "./screenLoaders";

export const cueScreens: ScreenLoaders = {
  stack: {
    Console: () => ConsoleScreen,
    RunOfShow: () => RunOfShowScreen,
    CueEditor: () => CueEditorScreen,
  },
  eventTabs: { DayJ: () => DayJTab },
};
