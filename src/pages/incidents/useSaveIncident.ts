import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import type { IncidentDetails } from "../../domain/incident/incident";
import { isNewlyPinned } from "../../domain/incident/incidentStatus";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch } from "../../redux/hooks";
import { saveIncident } from "../../redux/slices/incidentsSlice";
import { commitWithAttachment } from "../../redux/thunks/commitWithAttachment";
import { commitWorkspace } from "../../redux/thunks/commitWorkspace";
import { findRecord } from "../../redux/workspace/workspace";
import { useEditorToastOffset } from "../console/useEditorToastOffset";
import type { IncidentPhoto } from "./useIncidentPhoto";

type SaveIncident = (details: IncidentDetails, photo?: IncidentPhoto) => Promise<boolean>;

/** The returned function resolves with false, after an error toast, when the write fails. */
export function useSaveIncident(eventId: string, incidentId: string): SaveIncident {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const dispatch = useAppDispatch();
  const bottomOffset = useEditorToastOffset();

  function reportFailure(error: unknown): null {
    console.warn(error);
    showToast({ tone: "error", message: t("common.saveFailed") });
    return null;
  }

  return async (details, photo) => {
    const action = saveIncident({ eventId, incidentId, details, now: clock.getNow() });
    const thunk =
      photo?.cacheUri === undefined
        ? commitWorkspace(action)
        : commitWithAttachment(action, photo.cacheUri, photo.fileName);
    const result = await dispatch(thunk).catch(reportFailure);
    if (result === null || result.next === result.previous) return false;

    if (isNewlyPinned(findRecord(result.previous, "incidents", incidentId, eventId), details)) {
      haptics.play("critical");
      const message = t("incidents.pinned", { title: details.title });
      showToast({ tone: "error", message, bottomOffset });
    } else {
      showToast({ tone: "success", message: t("incidents.saved"), bottomOffset });
    }
    return true;
  };
}
