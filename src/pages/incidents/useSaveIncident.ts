import { useTranslation } from "react-i18next";
import { useBottomClearance } from "../../components/screen/useBottomClearance";
import { showToast } from "../../components/toast/showToast";
import type { IncidentDetails } from "../../domain/incident/incident";
import { isNewlyPinned } from "../../domain/incident/incidentStatus";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { saveIncident } from "../../redux/slices/incidentsSlice";
import { findRecord } from "../../redux/workspace/workspace";
import type { IncidentPhoto } from "./useIncidentPhoto";

// The editor often closes onto the console, whose controls are taller than the tab bar.
const CONSOLE_CONTROLS_EXTRA_HEIGHT = 60;

type SaveIncident = (details: IncidentDetails, photo?: IncidentPhoto) => Promise<boolean>;

/** The returned function resolves with false, after saying why, when nothing was saved. */
export function useSaveIncident(eventId: string, incidentId: string): SaveIncident {
  const { t } = useTranslation();
  const { clock, fileSystem, haptics } = useServices();
  const commit = useCommit();
  const bottomOffset = useBottomClearance() + CONSOLE_CONTROLS_EXTRA_HEIGHT;

  async function commitDetails(details: IncidentDetails): Promise<boolean> {
    const result = await commit(
      saveIncident({ eventId, incidentId, details, now: clock.getNow() }),
    );
    if (result === null || result.next === result.previous) return false;

    if (isNewlyPinned(findRecord(result.previous, "incidents", incidentId, eventId), details)) {
      haptics.play("critical");
      const message = t("incidents.pinned", { title: details.title });
      showToast({ tone: "error", message, bottomOffset });
    } else {
      showToast({ tone: "success", message: t("incidents.saved"), bottomOffset });
    }
    return true;
  }

  function reportCopyFailure(error: unknown): boolean {
    console.warn(error);
    showToast({ tone: "error", message: t("common.saveFailed") });
    return false;
  }

  return async (details, photo) => {
    if (photo?.cacheUri === undefined) return commitDetails(details);

    // The file is in place before its record commits. It is copied, so that a failed save can be retried.
    const attachmentUri = fileSystem.getAttachmentUri(photo.fileName);
    const isSaved = await fileSystem
      .copyFile(photo.cacheUri, attachmentUri)
      .then(() => commitDetails(details), reportCopyFailure);
    if (!isSaved) await fileSystem.deleteFile(attachmentUri).catch(console.warn);
    return isSaved;
  };
}
