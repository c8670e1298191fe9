import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const guestsSlice = createWorkspaceSlice("guests", {});
