import type { RecordsByType } from "./entities";

export function listAttachmentNames({
  documents,
  incidents,
}: Pick<RecordsByType, "documents" | "incidents">): string[] {
  return [
    ...documents.map((document) => document.localPath),
    ...incidents.flatMap((incident) => incident.photoPath ?? []),
  ];
}
