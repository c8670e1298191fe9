import { useDispatch, useSelector, useStore } from "react-redux";
import type { Settings } from "../domain/settings/settings";
import type { Entities, EntityType } from "../domain/workspace/entities";
import type { RootState } from "./rootState";
import type { AppDispatch, AppStore } from "./store";
import { findRecord, getRecords, getRecordsById, type Workspace } from "./workspace/workspace";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** `select` must return the same reference for the same workspace. */
export function useWorkspace<Result>(select: (workspace: Workspace) => Result): Result {
  return useAppSelector((state) => select(state.workspace));
}

export function useSettings(): Settings {
  return useWorkspace((workspace) => workspace.settings);
}

export function useRecords<Type extends EntityType>(
  type: Type,
  eventId?: string,
): readonly Entities[Type][] {
  return useWorkspace((workspace) => getRecords(workspace, type, eventId));
}

export function useRecordsById<Type extends EntityType>(
  type: Type,
  eventId?: string,
): ReadonlyMap<string, Entities[Type]> {
  return useWorkspace((workspace) => getRecordsById(workspace, type, eventId));
}

export function useRecord<Type extends EntityType>(
  type: Type,
  id: string | undefined,
  eventId?: string,
): Entities[Type] | undefined {
  return useWorkspace((workspace) => findRecord(workspace, type, id, eventId));
}
