import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const checklistsSlice = createWorkspaceSlice("checklists", {});
