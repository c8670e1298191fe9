import { useNavigation } from "@react-navigation/native";
import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { useRecords } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { ExportForm } from "./ExportForm";

export function ExportScreen({ route }: StackScreenProps<"Export">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useRecords("events");
  return (
    <Screen>
      <FormColumn>
        <ScreenHeader
          title={t("csvExport.title")}
          subtitle={t("csvExport.subtitle")}
          onBack={() => navigation.goBack()}
        />
      </FormColumn>
      {events.length > 0 ? (
        <ExportForm events={events} initialEventId={route.params?.eventId} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={ExportCurve}
            title={t("csvExport.empty.title")}
            hint={t("csvExport.empty.hint")}
          >
            <Button
              label={t("csvExport.empty.action")}
              onPress={() => navigation.navigate("EventEditor", {})}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
