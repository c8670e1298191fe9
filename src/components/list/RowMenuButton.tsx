import More from "iconsax-react-nativejs/dist/cjs/More";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../IconButton";

/** Opens the menu of the row that is called `name`. */
export function RowMenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={More}
      fill="none"
      tone="neutral"
      label={t("common.moreFor", { name })}
      onPress={onPress}
    />
  );
}
