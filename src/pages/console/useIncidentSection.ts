import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ListSection } from "../../components/list/GroupedList";
import type { Incident } from "../../domain/incident/incident";
import { sortIncidents } from "../../domain/incident/incidentStatus";
import { useRecords } from "../../redux/hooks";

export function useIncidentSection(eventId: string): Required<ListSection<Incident>> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    key: "incidents",
    header: {
      title: t("liveConsole.incidents"),
      action: {
        label: t("common.add"),
        onPress: () => navigation.navigate("IncidentEditor", { eventId }),
      },
    },
    items: sortIncidents(useRecords("incidents", eventId)),
  };
}
