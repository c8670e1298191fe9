import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "../../components/screen/Screen";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { canRunCues } from "../../domain/cue/cueActions";
import type { AgencyEvent } from "../../domain/event/event";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useServices } from "../../hooks/useServices";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { useSortedCues } from "../cues/useSortedCues";
import { ConsoleControls } from "./ConsoleControls";
import { ConsoleHeader } from "./ConsoleHeader";
import { ConsoleList } from "./ConsoleList";
import { ConsoleSidePane } from "./ConsoleSidePane";
import { PinnedIncidents } from "./PinnedIncidents";

const TOAST_MARGIN = 8;

export function ConsoleScreen({ route }: StackScreenProps<"Console">): ReactNode {
  const { eventId } = route.params;
  const event = useRecord("events", eventId);
  const { system } = useServices();
  useEffect(() => system.keepScreenAwake(), [system]);
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;
  return <Console event={event} />;
}

function Console({ event }: { event: AgencyEvent }): ReactNode {
  const isTablet = useIsTablet();
  const cues = useSortedCues(event.id);
  const [toastOffset, setToastOffset] = useState<number>();
  const sharedProps = { event, cues, toastOffset };

  return (
    <Screen>
      <ConsoleHeader {...sharedProps} />
      <View style={styles.panes}>
        <View style={styles.cuePane}>
          <PinnedIncidents eventId={event.id} />
          <ConsoleList {...sharedProps} showsIncidents={!isTablet} />
          {canRunCues(event) && cues.length > 0 && (
            <ScreenFooter
              onLayout={({ nativeEvent }) =>
                setToastOffset(nativeEvent.layout.height + TOAST_MARGIN)
              }
            >
              <ConsoleControls {...sharedProps} />
            </ScreenFooter>
          )}
        </View>
        <ConsoleSidePane event={event} isVisible={isTablet} toastOffset={toastOffset} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  cuePane: { flex: 1 },
});
