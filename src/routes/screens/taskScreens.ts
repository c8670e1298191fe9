import { ChecklistScreen } from "../../pages/checklists/ChecklistScreen";
import { ChecklistsTab } from "../../pages/checklists/ChecklistsTab";
import { TaskEditorScreen } from "../../pages/tasks/TaskEditorScreen";
import { TasksTab } from "../../pages/tasks/TasksTab";
import { TemplatePickerScreen } from "../../pages/tasks/TemplatePickerScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const taskScreens: ScreenLoaders = {
  eventTabs: { Tasks: () => TasksTab, Checklists: () => ChecklistsTab },
  stack: {
    TaskEditor: () => TaskEditorScreen,
    TemplatePicker: () => TemplatePickerScreen,
    Checklist: () => ChecklistScreen,
  },
};
