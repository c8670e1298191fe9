import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const incidentsSlice = createWorkspaceSlice("incidents", {});
