import type { UnknownAction } from "@reduxjs/toolkit";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast/showToast";
import { useAppDispatch } from "../redux/hooks";
import { revertChanges } from "../redux/slices/undoSlice";
import { commitWorkspace, type CommitResult } from "../redux/thunks/commitWorkspace";
import { diffWorkspaces } from "../redux/workspace/diffWorkspaces";
import { useServices } from "./useServices";

type CommitOptions = {
  /** Shows this message with a 10-second Undo, unless the action changed nothing. */
  undoMessage?: string;
  /** Lifts the toast above a tall footer. */
  toastOffset?: number;
};

export type Commit = (
  action: UnknownAction,
  options?: CommitOptions,
) => Promise<CommitResult | null>;

/** The returned function resolves with null, after showing "Could not save", when the write fails. */
export function useCommit(): Commit {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  async function commitOrReport(
    action: UnknownAction,
    bottomOffset?: number,
  ): Promise<CommitResult | null> {
    try {
      return await dispatch(commitWorkspace(action));
    } catch (error) {
      console.warn(error);
      showToast({ tone: "error", message: t("common.saveFailed"), bottomOffset });
      return null;
    }
  }

  async function undoCommit(
    { previous, next }: CommitResult,
    bottomOffset?: number,
  ): Promise<void> {
    const action = revertChanges({ changes: diffWorkspaces(previous, next), now: clock.getNow() });
    const result = await commitOrReport(action, bottomOffset);
    if (result === null) return;
    const message =
      result.next === result.previous ? t("common.nothingToUndo") : t("common.undone");
    showToast({ tone: "info", message, bottomOffset });
  }

  return async (action, { undoMessage, toastOffset } = {}) => {
    const result = await commitOrReport(action, toastOffset);
    if (result !== null && result.next !== result.previous && undoMessage !== undefined) {
      showToast({
        tone: "success",
        message: undoMessage,
        bottomOffset: toastOffset,
        onUndo: () => void undoCommit(result, toastOffset),
      });
    }
    return result;
  };
}
