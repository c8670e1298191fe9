import { listSectionAttachments, type ArchiveContent } from "../../domain/archive/archiveContent";
import { createEventFile, type EventFile } from "../../domain/archive/eventFile";
import { installAttachments } from "../../domain/archive/installAttachments";
import { ARCHIVE_MIME_TYPE, type EventManifest } from "../../domain/archive/manifest";
import {
  listChangedRecords,
  planMerge,
  previewMerge,
  type MergePreview,
} from "../../domain/archive/planMerge";
import {
  readEventArchive,
  type Archive,
  type ArchivedAttachment,
} from "../../domain/archive/readArchive";
import { saveArchive } from "../../domain/archive/saveArchive";
import type { ReportProgress } from "../../domain/progress";
import { selectEventWithContacts } from "../selectors/archiveSelectors";
import { applyEventFile, type ImportMode } from "../slices/archiveSlice";
import type { AppThunk } from "../store";
import { checkEventFile } from "../workspace/checkEventFile";
import { findRecord, type Workspace } from "../workspace/workspace";
import { commitWorkspace } from "./commitWorkspace";

/** Writes the file to the cache and opens the share sheet. `fileName` comes from toSafeFileName. */
export function shareEventFile(
  content: ArchiveContent,
  fileName: string,
  reportProgress: ReportProgress,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    const uri = services.fileSystem.getCacheUri(`shared/${services.createId()}/${fileName}`);
    await saveArchive(services, uri, content, reportProgress);
    await services.sharing.shareFiles([{ uri, mimeType: ARCHIVE_MIME_TYPE }]);
  };
}

export type OpenedEventFile = {
  archive: Archive<EventManifest>;
  file: EventFile;
  /** Undefined when the event is not on this device. */
  mergePreview?: MergePreview;
};

/** Validates the file, alone and against the workspace. Changes nothing. */
export function openEventFile(
  uri: string,
  reportProgress: ReportProgress,
): AppThunk<Promise<OpenedEventFile>> {
  return async (_dispatch, getState, { services }) => {
    const archive = await readEventArchive(services.fileSystem, uri, reportProgress);
    const { workspace } = getState();
    const file = createEventFile(archive.manifest, archive.records, workspace.settings.currency);
    checkEventFile(workspace, file);
    const event = findRecord(workspace, "events", file.event.id);
    const mergePreview =
      event && previewMerge(event, selectEventWithContacts(workspace, event.id), file);
    return { archive, file, mergePreview };
  };
}

/** A merge takes no document, and only the photos of the incidents that it changes. */
function listRequiredAttachments(
  workspace: Workspace,
  { archive, file }: OpenedEventFile,
  mode: ImportMode,
): readonly ArchivedAttachment[] {
  const event = findRecord(workspace, "events", file.event.id);
  if (event === undefined || mode === "replace") return archive.attachments;
  const plan = planMerge(event, selectEventWithContacts(workspace, event.id), file);
  const photoNames = listSectionAttachments({ incidents: listChangedRecords(plan.incidents) });
  return archive.attachments.filter(({ fileName }) => photoNames.includes(fileName));
}

/** All or nothing, like a restore. */
export function importEventFile(
  openedFile: OpenedEventFile,
  mode: ImportMode,
  reportProgress: ReportProgress,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const { workspace } = getState();
    const { archive } = openedFile;
    const attachments = listRequiredAttachments(workspace, openedFile, mode);
    return installAttachments(services, { ...archive, attachments }, reportProgress, (records) => {
      const file = createEventFile(archive.manifest, records, workspace.settings.currency);
      const now = services.clock.getNow();
      return dispatch(commitWorkspace(applyEventFile({ file, mode, now })));
    });
  };
}
