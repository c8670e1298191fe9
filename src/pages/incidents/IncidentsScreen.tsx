import Add from "iconsax-react-nativejs/dist/cjs/Add";
import ShieldTick from "iconsax-react-nativejs/dist/cjs/ShieldTick";
import partition from "lodash/partition";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList, type ListSection } from "../../components/list/GroupedList";
import { AddButton } from "../../components/screen/AddButton";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import type { Incident } from "../../domain/incident/incident";
import { sortIncidents } from "../../domain/incident/incidentStatus";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord, useRecords } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { IncidentRow } from "./IncidentRow";

export function IncidentsScreen({ navigation, route }: StackScreenProps<"Incidents">): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { eventId } = route.params;
  const event = useRecord("events", eventId);
  const incidents = useRecords("incidents", eventId);
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;

  const [resolved, unresolved] = partition(
    sortIncidents(incidents),
    ({ status }) => status === "resolved",
  );

  function buildSection(key: "unresolved" | "resolved", items: Incident[]): ListSection<Incident> {
    const header = { title: t(`incidents.${key}`), detail: formatNumber(items.length) };
    return { key, header, items };
  }

  function reportIncident(): void {
    navigation.navigate("IncidentEditor", { eventId });
  }

  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader
          title={t("incidents.title")}
          subtitle={event.name}
          onBack={() => navigation.goBack()}
        />
        <GroupedList
          sections={[buildSection("unresolved", unresolved), buildSection("resolved", resolved)]}
          getKey={(incident) => incident.id}
          renderRow={(incident) => <IncidentRow incident={incident} event={event} />}
          emptyState={
            <EmptyState
              icon={ShieldTick}
              tone="success"
              title={t("incidents.emptyTitle")}
              hint={t("incidents.emptyHint")}
            >
              <Button icon={Add} label={t("incidents.report")} onPress={reportIncident} />
            </EmptyState>
          }
        />
        {incidents.length > 0 && (
          <AddButton label={t("incidents.report")} onPress={reportIncident} />
        )}
      </FormColumn>
    </Screen>
  );
}
