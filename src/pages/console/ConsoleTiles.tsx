import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import People from "iconsax-react-nativejs/dist/cjs/People";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Touchable } from "../../components/Touchable";
import type { AgencyEvent } from "../../domain/event/event";
import { useWorkspace } from "../../redux/hooks";
import { selectUnresolvedIncidentCount } from "../../redux/selectors/cueSelectors";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_GAP, CARD_RADIUS } from "../../theme/layout";
import { useAttendanceText } from "../checkIn/useAttendanceText";

// On a narrower window the two tiles fit one line only without their icons.
const MIN_WIDTH_FOR_ICONS = 380;

export function ConsoleTiles({ event }: { event: AgencyEvent }): ReactNode {
  return (
    <View style={useStyles().tiles}>
      <CheckInTile event={event} />
      <IncidentsTile eventId={event.id} />
    </View>
  );
}

/** Subscribes on its own, so that a check-in re-renders only this tile. */
function CheckInTile({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counter, walkIns } = useAttendanceText(event);
  return (
    <Tile
      appearance={{ icon: People, tone: "success" }}
      label={[t("liveConsole.checkIn"), counter, walkIns].filter(Boolean).join(", ")}
      figure={counter}
      caption={walkIns ?? t("liveConsole.checkIn")}
      onPress={() => navigation.navigate("CheckIn", { eventId: event.id })}
    />
  );
}

function IncidentsTile({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useWorkspace((workspace) => selectUnresolvedIncidentCount(workspace, eventId));
  const figure = t("liveConsole.openIncidents", { count });
  return (
    <Tile
      appearance={{ icon: Danger, tone: count > 0 ? "danger" : "neutral" }}
      label={`${t("liveConsole.incidents")}, ${figure}`}
      figure={figure}
      caption={t("liveConsole.incidents")}
      onPress={() => navigation.navigate("Incidents", { eventId })}
    >
      <IconButton
        icon={Add}
        fill="field"
        label={t("liveConsole.reportIncident")}
        onPress={() => navigation.navigate("IncidentEditor", { eventId })}
      />
    </Tile>
  );
}

type TileProps = {
  appearance: ComponentProps<typeof IconTile>;
  label: string;
  figure: string;
  caption: string;
  onPress: () => void;
  /** A control of its own, at the end of the tile. */
  children?: ReactNode;
};

function Tile({ appearance, label, figure, caption, onPress, children }: TileProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.tile}>
      <Touchable label={label} onPress={onPress} style={styles.body}>
        {width >= MIN_WIDTH_FOR_ICONS && <IconTile {...appearance} size={34} />}
        <View style={styles.text}>
          <AppText variant="rowTitle">{figure}</AppText>
          <AppText variant="secondary">{caption}</AppText>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: CARD_GAP },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingEnd: 6,
    borderRadius: CARD_RADIUS,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.surface,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    paddingStart: 11,
    paddingVertical: 13,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  text: { flexShrink: 1 },
}));
