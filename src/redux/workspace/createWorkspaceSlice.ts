import { createSlice, type PayloadAction, type Slice } from "@reduxjs/toolkit";
import type { Workspace } from "./workspace";

type CaseReducers = Record<
  string,
  (draft: Workspace, action: PayloadAction<never>) => Workspace | void
>;

type WorkspaceSlice<Reducers extends CaseReducers> = {
  reducer: Slice<Workspace>["reducer"];
  actions: {
    [Name in keyof Reducers]: (
      payload: Parameters<Reducers[Name]>[1]["payload"],
    ) => PayloadAction<Parameters<Reducers[Name]>[1]["payload"]>;
  };
};

/** A slice whose reducers see the whole workspace, because most rules span several entity types. */
export function createWorkspaceSlice<Reducers extends CaseReducers>(
  name: string,
  reducers: Reducers,
): WorkspaceSlice<Reducers> {
  const { reducer, actions } = createSlice({
    name,
    initialState: (): Workspace => {
      throw new Error(`slice ${name} must be called with a loaded workspace, received undefined`);
    },
    reducers: reducers as Record<never, never>,
  });
  return { reducer, actions: actions as WorkspaceSlice<Reducers>["actions"] };
}
