import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const budgetSlice = createWorkspaceSlice("budget", {});
