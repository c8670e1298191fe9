import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const eventsSlice = createWorkspaceSlice("events", {});
