import { useTranslation } from "react-i18next";
import { useDialogs } from "./useDialogs";

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  return () =>
    confirmAction({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      dismissLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
}
