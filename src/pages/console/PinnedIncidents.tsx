import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { isIncidentPinned, sortIncidents } from "../../domain/incident/incidentStatus";
import { useRecords } from "../../redux/hooks";
import { GUTTER } from "../../theme/layout";
import { PinnedIncident } from "../incidents/PinnedIncident";

/** Stays under the header while the cues scroll. Several incidents scroll within a bounded height. */
export function PinnedIncidents({ eventId }: { eventId: string }): ReactNode {
  const incidents = sortIncidents(useRecords("incidents", eventId).filter(isIncidentPinned));
  if (incidents.length === 0) return null;
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      {incidents.map((incident) => (
        <PinnedIncident key={incident.id} incident={incident} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: 156, marginBottom: 10 },
  content: { paddingHorizontal: GUTTER, gap: 6 },
});
