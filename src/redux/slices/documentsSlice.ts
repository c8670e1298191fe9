import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const documentsSlice = createWorkspaceSlice("documents", {});
