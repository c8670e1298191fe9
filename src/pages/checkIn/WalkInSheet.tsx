import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PromptSheet } from "../../components/sheet/PromptSheet";
import { useAddGuest } from "./useAddGuest";

type Props = { eventId: string; initialName?: string; toastOffset?: number; onClose: () => void };

export function WalkInSheet({ eventId, initialName, toastOffset, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const addWalkIn = useAddGuest({ eventId, walkIn: true, toastOffset });
  return (
    <PromptSheet
      title={t("guests.walkIn.add")}
      label={t("guests.editor.name")}
      initialValue={initialName}
      submitLabel={t("guests.walkIn.submit")}
      onSubmit={(name) => addWalkIn({ name })}
      onClose={onClose}
    />
  );
}
