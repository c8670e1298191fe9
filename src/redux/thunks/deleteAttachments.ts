import difference from "lodash/difference";
import type { FileSystem } from "../../domain/ports/fileSystem";
import { listAttachmentNames } from "../../domain/workspace/attachments";
import { getRecords, type Workspace } from "../workspace/workspace";

export async function deleteUnlessReferenced(
  fileSystem: FileSystem,
  fileNames: string[],
  workspace: Workspace,
): Promise<void> {
  for (const fileName of difference(fileNames, listReferencedNames(workspace))) {
    await fileSystem.deleteFile(fileSystem.getAttachmentUri(fileName));
  }
}

function listReferencedNames(workspace: Workspace): string[] {
  return listAttachmentNames({
    documents: getRecords(workspace, "documents"),
    incidents: getRecords(workspace, "incidents"),
  });
}

/** Deletes the files that `previous` references and `next` does not. */
export async function deleteDetachedAttachments(
  fileSystem: FileSystem,
  previous: Workspace,
  next: Workspace,
): Promise<void> {
  const hasSameAttachments =
    previous.tables.documents === next.tables.documents &&
    previous.tables.incidents === next.tables.incidents;
  if (hasSameAttachments) return;
  await deleteUnlessReferenced(fileSystem, listReferencedNames(previous), next);
}

/** Deletes every stored file that `workspace` does not reference. */
export async function deleteOrphanAttachments(
  fileSystem: FileSystem,
  workspace: Workspace,
): Promise<void> {
  await deleteUnlessReferenced(fileSystem, fileSystem.listAttachmentNames(), workspace);
}
