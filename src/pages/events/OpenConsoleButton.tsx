import { useNavigation } from "@react-navigation/native";
import Play from "iconsax-react-nativejs/dist/cjs/Play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";

export function OpenConsoleButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={Play}
      label={t("events.openConsole")}
      onPress={() => navigation.navigate("Console", { eventId })}
    />
  );
}
