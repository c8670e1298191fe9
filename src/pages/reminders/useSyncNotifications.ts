import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import { useAppDispatch } from "../../redux/hooks";
import { syncNotifications, type SyncOptions } from "../../redux/thunks/syncNotifications";

/** The returned function never rejects: it shows a failure in a toast. */
export function useSyncNotifications(): (options?: SyncOptions) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (options) =>
    dispatch(syncNotifications(options)).catch((error: unknown) => {
      console.warn(error);
      showToast({ tone: "error", message: t("reminders.scheduleFailed") });
    });
}
