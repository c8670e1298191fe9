import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const remindersSlice = createWorkspaceSlice("reminders", {});
