import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { PrintForm } from "./PrintForm";

export function PrintScreen({ navigation, route }: StackScreenProps<"Print">): ReactNode {
  const { t } = useTranslation();
  const event = useRecord("events", route.params.eventId);
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;

  const defaultKind = event.status === "completed" ? "eventReport" : "runOfShow";
  return (
    <Screen>
      <FormColumn>
        <ScreenHeader title={t("print.title")} subtitle={event.name} onBack={navigation.goBack} />
      </FormColumn>
      <PrintForm event={event} initialKind={route.params.report ?? defaultKind} />
    </Screen>
  );
}
