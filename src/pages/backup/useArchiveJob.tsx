import type { TFunction } from "i18next";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { ArchiveError } from "../../domain/archive/archiveError";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import type { ReportProgress } from "../../domain/progress";
import { useServices } from "../../hooks/useServices";
import { ProgressDialog } from "./ProgressDialog";

type JobKind = "backup" | "share" | "read" | "apply";

type ArchiveJob = {
  /** Resolves with undefined after a cancellation or a failure, which it explains in a dialog. */
  runJob<Result>(
    kind: JobKind,
    job: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result | undefined>;
  isRunning: boolean;
  /** Render it anywhere: it is a portal. */
  progressDialog: ReactNode;
};

// A job holds the JavaScript thread for this long between two paints. A shorter job shows no dialog.
const YIELD_INTERVAL_MS = 100;

function describeFailure(kind: JobKind, error: unknown, t: TFunction): string {
  const fallback = t(`archive.jobs.${kind}.failed`);
  if (kind === "backup" || kind === "share") return fallback;
  const reason =
    error instanceof ArchiveError
      ? t(`archive.refusals.${error.refusalCause}`, { limit: MAX_GUESTS_PER_EVENT })
      : fallback;
  return t("archive.unchanged", { reason });
}

function createYieldingListener(
  signal: AbortSignal,
  showRatio: (ratio: number) => void,
): ReportProgress {
  let nextYieldMs: number | undefined;
  return async (ratio) => {
    nextYieldMs ??= Date.now() + YIELD_INTERVAL_MS;
    if (Date.now() < nextYieldMs) return;
    showRatio(ratio);
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error(`the job was cancelled at ratio ${ratio}`);
    nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
  };
}

/** Runs one long file job at a time, with progress, cancellation and the screen kept on. */
export function useArchiveJob(): ArchiveJob {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showAlert } = useDialogs();
  const runningJob = useRef<AbortController>(null);
  const [status, setStatus] = useState<{ kind: JobKind; ratio?: number }>();

  const runJob: ArchiveJob["runJob"] = async (kind, job) => {
    if (runningJob.current !== null) return undefined;
    const controller = new AbortController();
    const releaseWakeLock = system.keepScreenAwake();
    runningJob.current = controller;
    setStatus({ kind });

    return job(createYieldingListener(controller.signal, (ratio) => setStatus({ kind, ratio })))
      .finally(() => {
        runningJob.current = null;
        setStatus(undefined);
        releaseWakeLock();
      })
      .catch((error: unknown) => {
        if (controller.signal.aborted) return undefined;
        console.warn(error);
        const title = t(`archive.jobs.${kind}.failedTitle`);
        void showAlert({ title, message: describeFailure(kind, error, t) });
        return undefined;
      });
  };

  const progressDialog = status?.ratio !== undefined && (
    <ProgressDialog
      title={t(`archive.jobs.${status.kind}.progress`)}
      ratio={status.ratio}
      onCancel={() => runningJob.current?.abort()}
    />
  );
  return { runJob, isRunning: status !== undefined, progressDialog };
}
