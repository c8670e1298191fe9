import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Workspace } from "./workspace/workspace";

export type LoadStatus = "loading" | "ready" | "unreadable" | "newerVersion";

export type RootState = { loadStatus: LoadStatus; workspace: Workspace };

/** Dispatched only once storage holds the workspace. */
export const replaceWorkspace = createAction<Workspace>("root/replaceWorkspace");

export const setLoadStatus = createAction<LoadStatus>("root/setLoadStatus");

export function reduceRootState(state: RootState, action: UnknownAction): RootState {
  if (replaceWorkspace.match(action)) return { loadStatus: "ready", workspace: action.payload };
  if (setLoadStatus.match(action)) return { ...state, loadStatus: action.payload };
  return state;
}
