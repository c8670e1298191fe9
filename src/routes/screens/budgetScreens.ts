import { BudgetLineEditorScreen } from "../../pages/budget/BudgetLineEditorScreen";
import { BudgetTab } from "../../pages/budget/BudgetTab";
import { DocumentEditorScreen } from "../../pages/documents/DocumentEditorScreen";
import { DocumentsTab } from "../../pages/documents/DocumentsTab";
import { ExportScreen } from "../../pages/export/ExportScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const budgetScreens: ScreenLoaders = {
  eventTabs: { Budget: () => BudgetTab, Documents: () => DocumentsTab },
  stack: {
    BudgetLineEditor: () => BudgetLineEditorScreen,
    DocumentEditor: () => DocumentEditorScreen,
    Export: () => ExportScreen,
  },
};
