import type { PayloadAction } from "@reduxjs/toolkit";
import type { Settings } from "../../domain/settings/settings";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";

export const settingsSlice = createWorkspaceSlice("settings", {
  updateSettings(draft, { payload }: PayloadAction<Partial<Settings>>) {
    Object.assign(draft.settings, payload);
  },
});

export const { updateSettings } = settingsSlice.actions;
