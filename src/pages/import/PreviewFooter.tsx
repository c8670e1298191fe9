import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ProgressBar } from "../../components/progress/ProgressBar";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { findImportBlocker } from "../../domain/import/importBlocker";
import type { ImportKind } from "../../domain/import/listDefinition";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import { getFieldLabel } from "./getFieldLabel";
import { useCommitImport } from "./useCommitImport";
import type { ImportPreview } from "./useImportSession";

type Props = {
  kind: ImportKind;
  eventId: string;
  preview: ImportPreview;
  progress: number | undefined;
  unmappedField: string | undefined;
  removedGuestIds: readonly string[];
};

/** The Import button, and the reason when it is disabled. */
export function PreviewFooter(props: Props): ReactNode {
  const { kind, eventId, preview, progress, unmappedField, removedGuestIds } = props;
  const { t } = useTranslation();
  const { isImporting, commitImport } = useCommitImport(kind, eventId);
  const { plan, records } = preview;
  const blocker = findImportBlocker(plan, records, removedGuestIds.length);

  function describeBlocker(): string | undefined {
    if (unmappedField !== undefined) {
      return t("imports.columns.required", { field: getFieldLabel(unmappedField, t) });
    }
    if (blocker === "budgetLimit") return t("budget.errors.totalTooLarge");
    return blocker && t(`imports.blockers.${blocker}`, { limit: MAX_GUESTS_PER_EVENT });
  }

  function getButtonLabel(): string {
    if (isImporting) return t("imports.importing");
    if (plan.counts.updated + removedGuestIds.length > 0) return t("imports.applyChanges");
    const count = plan.counts.new;
    return count === 0 ? t("imports.submit") : t(`imports.${kind}.submit`, { count });
  }

  const blockerMessage = describeBlocker();
  return (
    <ScreenFooter>
      {progress !== undefined && progress > 0 && (
        <ProgressBar ratio={progress} label={t("imports.source.reading")} />
      )}
      {blockerMessage !== undefined && (
        <AppText variant="secondary" isCentered aria-live="polite">
          {blockerMessage}
        </AppText>
      )}
      <Button
        label={getButtonLabel()}
        isLoading={isImporting || progress !== undefined}
        isDisabled={blockerMessage !== undefined}
        onPress={() => void commitImport(plan, removedGuestIds)}
      />
    </ScreenFooter>
  );
}
