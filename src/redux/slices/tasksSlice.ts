import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const tasksSlice = createWorkspaceSlice("tasks", {});
