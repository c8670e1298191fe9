import { buildBackupContent } from "../../domain/archive/archiveContent";
import { installAttachments } from "../../domain/archive/installAttachments";
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_MIME_TYPE,
  type BackupManifest,
} from "../../domain/archive/manifest";
import type { Archive } from "../../domain/archive/readArchive";
import { saveArchive, type SavedArchive } from "../../domain/archive/saveArchive";
import type { ReportProgress } from "../../domain/progress";
import { toLocalDateTime, type Instant } from "../../domain/time/zonedTime";
import { restoreWorkspace } from "../slices/archiveSlice";
import { updateSettings } from "../slices/settingsSlice";
import type { AppThunk } from "../store";
import { getWorkspaceData } from "../workspace/workspace";
import { commitWorkspace } from "./commitWorkspace";
import { deleteOrphanAttachments } from "./deleteAttachments";

type SavedBackup = SavedArchive & { fileName: string };

/** Includes the seconds, so that a backup never takes the name of the previous one. */
function formatBackupName(now: Instant, timeZone: string): string {
  const [date, time = ""] = toLocalDateTime(now, timeZone).split("T");
  const seconds = now.slice(17, 19);
  return `cuebook-backup-${date}-${time.replace(":", "")}${seconds}.${ARCHIVE_EXTENSION}`;
}

/** Sets lastBackupAt only once the file is complete and verified. */
export function createBackup(
  directoryUri: string,
  reportProgress: ReportProgress,
): AppThunk<Promise<SavedBackup>> {
  return async (dispatch, getState, { services }) => {
    const { clock, fileSystem, localization } = services;
    const now = clock.getNow();
    const content = buildBackupContent(getWorkspaceData(getState().workspace), now);
    const fileName = formatBackupName(now, localization.getDeviceLocale().timeZone);
    const uri = fileSystem.createFile(directoryUri, fileName, ARCHIVE_MIME_TYPE);
    const savedArchive = await saveArchive(services, uri, content, reportProgress);
    // The file is a valid backup even when storage is too full to record its date.
    await dispatch(commitWorkspace(updateSettings({ lastBackupAt: now }))).catch(console.warn);
    return { ...savedArchive, fileName };
  };
}

/** All or nothing: the files are in place before the commit, and the old ones go after it. */
export function restoreBackup(
  backup: Archive<BackupManifest>,
  reportProgress: ReportProgress,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { settings } = backup.manifest;
    await installAttachments(services, backup, reportProgress, (records) =>
      dispatch(commitWorkspace(restoreWorkspace({ ...records, settings }))),
    );
    // The commit does not know the files of a workspace that was unreadable.
    await deleteOrphanAttachments(services.fileSystem, getState().workspace).catch(console.warn);
  };
}
