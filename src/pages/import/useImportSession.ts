import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { IMPORT_LISTS } from "../../domain/import/importLists";
import { planImport, type EventRecords, type ImportPlan } from "../../domain/import/importPlan";
import type { ImportKind } from "../../domain/import/listDefinition";
import { openTable } from "../../domain/import/openTable";
import { createImportOptions, type ImportOptions } from "../../domain/import/readList";
import { checkImportSize } from "../../domain/import/table/readTable";
import type { Sheet } from "../../domain/import/table/table";
import { scaleProgress, type ReportProgress } from "../../domain/progress";
import { createProgressReporter } from "../../hooks/createProgressReporter";
import { useServices } from "../../hooks/useServices";
import { waitForPaint } from "../../hooks/waitForPaint";
import { useAppStore } from "../../redux/hooks";
import { getRecords } from "../../redux/workspace/workspace";
import { describeImportError } from "./describeImportError";

/** `plan` was computed against `records`. It lags behind `options` while a task is running. */
export type ImportPreview = {
  sourceName: string;
  sheets: readonly Sheet[];
  options: ImportOptions;
  records: EventRecords;
  plan: ImportPlan;
};

export type ImportSession = {
  preview: ImportPreview | undefined;
  /** From 0 to 1 while a task is running. */
  progress: number | undefined;
  errorMessage: string | undefined;
  openFile(): void;
  openText(text: string): void;
  changeOptions(changes: Partial<ImportOptions>): void;
  closePreview(): void;
};

type PreviewTask = (reportProgress: ReportProgress) => Promise<ImportPreview>;

/** Reads a table and plans its import. Each task supersedes the previous one. Nothing is written. */
export function useImportSession(kind: ImportKind, event: AgencyEvent): ImportSession {
  const { t } = useTranslation();
  const { pickers, fileSystem } = useServices();
  const store = useAppStore();
  const [preview, setPreview] = useState<ImportPreview>();
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const runningTask = useRef<AbortController>(undefined);

  useEffect(() => () => runningTask.current?.abort(), []);

  function closePreview(): void {
    runningTask.current?.abort();
    setPreview(undefined);
    setProgress(undefined);
  }

  function showError(error: unknown): void {
    console.warn(error);
    closePreview();
    setErrorMessage(describeImportError(error, t));
  }

  function runTask(task: PreviewTask): void {
    runningTask.current?.abort();
    runningTask.current = new AbortController();
    const { signal } = runningTask.current;
    setErrorMessage(undefined);
    setProgress(0);
    waitForPaint()
      .then(() => task(createProgressReporter(signal, setProgress)))
      .then(
        (nextPreview) => {
          if (signal.aborted) return;
          setPreview(nextPreview);
          setProgress(undefined);
        },
        (error: unknown) => {
          if (!signal.aborted) showError(error);
        },
      );
  }

  async function planPreview(
    table: Pick<ImportPreview, "sourceName" | "sheets" | "options">,
    reportProgress: ReportProgress,
  ): Promise<ImportPreview> {
    const { workspace } = store.getState();
    const records = {
      guests: getRecords(workspace, "guests", event.id),
      cues: getRecords(workspace, "cues", event.id),
      budgetLines: getRecords(workspace, "budgetLines", event.id),
    };
    const { language } = workspace.settings;
    const context = { event, language, defaultCategory: t("imports.defaultCategory") };
    const plan = await planImport(kind, {
      options: table.options,
      context,
      records,
      reportProgress,
    });
    return { ...table, records, plan };
  }

  async function openSource(
    sourceName: string,
    source: Uint8Array | string,
    reportProgress: ReportProgress,
  ): Promise<ImportPreview> {
    const list = IMPORT_LISTS[kind];
    const { sheets, layout } = await openTable(list, source, scaleProgress(reportProgress, 0, 0.5));
    const table = { sourceName, sheets, options: createImportOptions(layout) };
    return planPreview(table, scaleProgress(reportProgress, 0.5, 1));
  }

  async function pickAndOpenFile(): Promise<void> {
    const file = await pickers.pickFile();
    if (file === null) return;
    checkImportSize(file.sizeBytes);
    runTask(async (reportProgress) =>
      openSource(file.name, await fileSystem.readBytes(file.uri), reportProgress),
    );
  }

  function openText(text: string): void {
    runTask((reportProgress) => openSource(t("imports.source.pastedRows"), text, reportProgress));
  }

  function changeOptions(changes: Partial<ImportOptions>): void {
    if (preview === undefined) return;
    const changedPreview = { ...preview, options: { ...preview.options, ...changes } };
    setPreview(changedPreview);
    runTask((reportProgress) => planPreview(changedPreview, reportProgress));
  }

  return {
    preview,
    progress,
    errorMessage,
    openFile: () => void pickAndOpenFile().catch(showError),
    openText,
    changeOptions,
    closePreview,
  };
}
