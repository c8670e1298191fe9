import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const cuesSlice = createWorkspaceSlice("cues", {});
