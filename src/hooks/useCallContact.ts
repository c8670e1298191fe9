import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast/showToast";
import type { Contact } from "../domain/contact/contact";
import { useServices } from "./useServices";

export function useCallContact(): (contact: Contact) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  return ({ phone }) => {
    system
      .openUrl(`tel:${phone}`)
      .catch(() => showToast({ tone: "error", message: t("contacts.cannotCall") }));
  };
}
