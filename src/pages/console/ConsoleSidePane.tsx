import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { GroupedList } from "../../components/list/GroupedList";
import { SectionHeader } from "../../components/list/SectionHeader";
import { RetainedPane } from "../../components/screen/RetainedPane";
import type { AgencyEvent } from "../../domain/event/event";
import { defineStyles } from "../../theme/defineStyles";
import { GUTTER } from "../../theme/layout";
import { CheckInPanel } from "../checkIn/CheckInPanel";
import { IncidentRow } from "../incidents/IncidentRow";
import { useIncidentSection } from "./useIncidentSection";

type Props = { event: AgencyEvent; isVisible: boolean; toastOffset?: number };

/** Check-in and incidents, beside the cues on a tablet. */
export function ConsoleSidePane({ event, isVisible, toastOffset }: Props): ReactNode {
  const styles = useStyles();
  return (
    <RetainedPane isVisible={isVisible} style={styles.pane}>
      <View style={styles.checkIn}>
        <CheckInPanel event={event} toastOffset={toastOffset} />
      </View>
      <IncidentPanel event={event} />
    </RetainedPane>
  );
}

function IncidentPanel({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { header, ...section } = useIncidentSection(event.id);
  return (
    <View style={styles.incidents}>
      <View style={styles.incidentHeader}>
        <SectionHeader {...header} />
      </View>
      <GroupedList
        sections={[section]}
        getKey={({ id }) => id}
        renderRow={(incident) => <IncidentRow incident={incident} event={event} />}
        emptyState={
          <Card>
            <AppText tone="neutral">{t("liveConsole.noIncidents")}</AppText>
          </Card>
        }
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  pane: { flex: 1, borderStartWidth: 1, borderStartColor: palette.divider },
  checkIn: { flex: 2 },
  incidents: { flex: 1, borderTopWidth: 1, borderTopColor: palette.divider },
  incidentHeader: { paddingHorizontal: GUTTER },
}));
