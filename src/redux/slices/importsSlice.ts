import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const importsSlice = createWorkspaceSlice("imports", {});
