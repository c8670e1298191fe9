import type { Services } from "../../src/domain/ports/services";
import type { Settings } from "../../src/domain/settings/settings";
import { listAttachmentNames } from "../../src/domain/workspace/attachments";
import { buildAgencyWorkspace } from "./agency/buildAgencyWorkspace";
import { buildSettings } from "./builders";
import { createSamplePhoto } from "./createSamplePhoto";
import { generateWorkspace } from "./generateWorkspace";
import type { SampleName } from "./sampleNames";
import { storeWorkspace } from "./storeWorkspace";

const PREVIEW_SEED = 7;

export async function loadSample(
  { storage, fileSystem, clock }: Services,
  name: SampleName,
  settings: Partial<Settings>,
): Promise<void> {
  const now = clock.getNow();
  const records =
    name === "agency" ? buildAgencyWorkspace(now) : generateWorkspace(name, now, PREVIEW_SEED);
  for (const fileName of listAttachmentNames(records)) {
    const sizeBytes = records.documents.find(({ localPath }) => localPath === fileName)?.sizeBytes;
    const content = fileName.endsWith(".jpg")
      ? createSamplePhoto()
      : new Uint8Array(sizeBytes ?? 0);
    await fileSystem.writeFile(fileSystem.getAttachmentUri(fileName), content);
  }
  await storeWorkspace(storage, { ...records, settings: buildSettings(settings) });
}
