import type { TFunction } from "i18next";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { ArchiveError } from "../../domain/archive/archiveError";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import type { ReportProgress } from "../../domain/progress";
import { createProgressReporter } from "../../hooks/createProgressReporter";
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
  /** A portal, shown from the job's first yield. A short job shows none. */
  progressDialog: ReactNode;
};

function describeFailure(kind: JobKind, error: unknown, t: TFunction): string {
  const fallback = t(`archive.jobs.${kind}.failed`);
  if (kind === "backup" || kind === "share") return fallback;
  const reason =
    error instanceof ArchiveError
      ? t(`archive.refusals.${error.refusalCause}`, { limit: MAX_GUESTS_PER_EVENT })
      : fallback;
  return t("archive.unchanged", { reason });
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

    return job(createProgressReporter(controller.signal, (ratio) => setStatus({ kind, ratio })))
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
