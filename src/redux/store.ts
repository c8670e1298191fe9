import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { StoreServices } from "../domain/ports/services";
import { createDefaultSettings } from "../domain/settings/defaultSettings";
import type { Settings } from "../domain/settings/settings";
import { createSerialQueue, type SerialQueue } from "./persistence/createSerialQueue";
import {
  createWorkspaceRepository,
  type WorkspaceRepository,
} from "./persistence/workspaceRepository";
import { reduceRootState, type RootState } from "./rootState";
import { createWorkspace } from "./workspace/workspace";

export type ThunkContext = {
  services: StoreServices;
  repository: WorkspaceRepository;
  enqueueWrite: SerialQueue;
  enqueueNotificationSync: SerialQueue;
};

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: StoreServices): AppStore {
  function getDefaultSettings(): Settings {
    return createDefaultSettings(services.localization.getDeviceLocale());
  }
  const initialState: RootState = {
    loadStatus: "loading",
    workspace: createWorkspace({ settings: getDefaultSettings() }),
  };
  const context: ThunkContext = {
    services,
    repository: createWorkspaceRepository(services.storage, getDefaultSettings),
    enqueueWrite: createSerialQueue(),
    enqueueNotificationSync: createSerialQueue(),
  };
  return configureStore({
    reducer: (state: RootState = initialState, action) => reduceRootState(state, action),
    // Both development checks traverse the whole state on each dispatch.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
