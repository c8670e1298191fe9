import { z } from "zod";
import {
  attachmentNameSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeZoneSchema,
} from "../fieldSchemas";
import { settingsSchema } from "../settings/settings";
import { SCHEMA_VERSION, type EntityType } from "../workspace/entities";
import { ArchiveError } from "./archiveError";

export const ARCHIVE_EXTENSION = "zip";
export const ARCHIVE_MIME_TYPE = "application/zip";
export const MANIFEST_ENTRY_NAME = "cuebook.json";

/** formatVersion covers the layout of the zip, and schemaVersion the fields of the records. */
export const FORMAT_FIELDS = {
  format: "cuebook",
  formatVersion: 1,
  schemaVersion: SCHEMA_VERSION,
} as const;

export function getSectionEntryName(type: EntityType): string {
  return `records/${type}.jsonl`;
}

export function getAttachmentEntryName(fileName: string): string {
  return `attachments/${fileName}`;
}

const countSchema = z.int().min(0);

const versionSchema = z.object({
  format: z.literal(FORMAT_FIELDS.format),
  formatVersion: z.int().min(1),
  schemaVersion: z.int().min(1),
});

const baseSchema = versionSchema.extend({
  createdAt: instantSchema,
  /** Files that a record names, and that the writing device no longer had. */
  missingAttachments: z.array(attachmentNameSchema),
});

const eventCounts = {
  contacts: countSchema,
  tasks: countSchema,
  checklists: countSchema,
  cues: countSchema,
  guests: countSchema,
  incidents: countSchema,
};

const doorListEventSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    timeZone: timeZoneSchema,
  })
  .refine((event) => event.endAt >= event.startAt);

/** The keys of recordCounts are the sections that the file holds. No other section is read. */
const manifestSchema = z.discriminatedUnion("kind", [
  baseSchema.extend({
    kind: z.literal("backup"),
    settings: settingsSchema,
    recordCounts: z.object({
      ...eventCounts,
      events: countSchema,
      reminders: countSchema,
      budgetLines: countSchema,
      documents: countSchema,
    }),
  }),
  baseSchema.extend({
    kind: z.literal("event"),
    recordCounts: z.object({
      ...eventCounts,
      events: z.literal(1),
      budgetLines: countSchema.optional(),
      documents: countSchema.optional(),
    }),
  }),
  baseSchema.extend({
    kind: z.literal("doorList"),
    event: doorListEventSchema,
    recordCounts: z.object({ guests: countSchema }),
  }),
]);

export type Manifest = z.output<typeof manifestSchema>;
export type BackupManifest = Extract<Manifest, { kind: "backup" }>;
export type EventManifest = Exclude<Manifest, BackupManifest>;
export type DoorListEvent = z.output<typeof doorListEventSchema>;

export function getRecordCount(manifest: Manifest, type: EntityType): number | undefined {
  const recordCounts: Partial<Record<EntityType, number>> = manifest.recordCounts;
  return recordCounts[type];
}

/** Checks the versions first, because a newer manifest may have any other shape. */
export function parseManifest(value: unknown): Manifest {
  const versions = versionSchema.safeParse(value).data;
  if (versions === undefined) {
    throw new ArchiveError("foreign", `${MANIFEST_ENTRY_NAME} must hold format and versions`);
  }
  const { formatVersion, schemaVersion } = versions;
  if (formatVersion > FORMAT_FIELDS.formatVersion || schemaVersion > FORMAT_FIELDS.schemaVersion) {
    throw new ArchiveError(
      "newerVersion",
      `formatVersion ${formatVersion} with schemaVersion ${schemaVersion} is not supported`,
    );
  }
  const result = manifestSchema.safeParse(value);
  if (!result.success) {
    throw new ArchiveError("invalidRecord", `${MANIFEST_ENTRY_NAME}: ${result.error.message}`);
  }
  return result.data;
}
