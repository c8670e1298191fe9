import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const archiveSlice = createWorkspaceSlice("archive", {});
