import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmDiscard } from "../../components/dialog/useConfirmDiscard";
import type { ImportPlan } from "../../domain/import/importPlan";
import type { ImportKind } from "../../domain/import/listDefinition";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { waitForPaint } from "../../hooks/waitForPaint";
import { useFormatters } from "../../i18n/LanguageProvider";
import { createImportAction } from "./createImportAction";

type ImportCommit = {
  isImporting: boolean;
  commitImport(plan: ImportPlan, removedGuestIds: readonly string[]): Promise<void>;
};

/** Commits a plan once and closes the screen. Until then, leaving the screen asks first. */
export function useCommitImport(kind: ImportKind, eventId: string): ImportCommit {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const { clock, createId } = useServices();
  const navigation = useNavigation();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const phase = useRef<"previewing" | "importing" | "imported">("previewing");
  const [isImporting, setIsImporting] = useState(false);

  usePreventRemove(true, async ({ data }) => {
    if (phase.current !== "previewing" || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  async function commitImport(plan: ImportPlan, removedGuestIds: readonly string[]): Promise<void> {
    if (phase.current !== "previewing") return;
    phase.current = "importing";
    setIsImporting(true);
    await waitForPaint();

    const counts = { ...plan.counts, removed: removedGuestIds.length };
    const undoMessage = joinFacts(
      ...(["new", "updated", "removed"] as const).map(
        (change) => counts[change] > 0 && t(`imports.done.${change}`, { count: counts[change] }),
      ),
    );
    const request = { kind, plan, eventId, removedGuestIds, now: clock.getNow(), createId };
    const result = await commit(createImportAction(request), { undoMessage });
    phase.current = result === null ? "previewing" : "imported";
    if (result === null) setIsImporting(false);
    else closeScreen();
  }

  return { isImporting, commitImport };
}
