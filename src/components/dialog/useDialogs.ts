import { use } from "react";
import { useTranslation } from "react-i18next";
import { useAppTheme } from "../../theme/appTheme";
import { DialogContext, type DialogRequest, type ShowDialog } from "./DialogProvider";

type DialogText = Omit<DialogRequest<never>, "actions">;

type Dialogs = {
  /** Resolves with the value of the chosen action, or with undefined when dismissed. */
  showDialog: ShowDialog;
  confirmAction: (
    request: DialogText & { confirmLabel: string; isDestructive?: boolean },
  ) => Promise<boolean>;
  showAlert: (request: DialogText) => Promise<void>;
};

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const showThemedDialog = use(DialogContext);
  if (showThemedDialog === null) throw new Error("useDialogs requires a DialogProvider ancestor");
  const showDialog: ShowDialog = (request) => showThemedDialog(request, theme);
  return {
    showDialog,
    confirmAction: async ({ confirmLabel, isDestructive, ...text }) => {
      const variant = isDestructive ? "danger" : "primary";
      return (
        (await showDialog({ ...text, actions: [{ label: confirmLabel, value: true, variant }] })) ??
        false
      );
    },
    showAlert: (text) => showDialog<void>({ dismissLabel: t("common.ok"), ...text, actions: [] }),
  };
}
