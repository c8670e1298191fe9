import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import truncate from "lodash/truncate";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowMenuButton } from "../../components/list/RowMenuButton";
import type { AgencyEvent } from "../../domain/event/event";
import type { Guest } from "../../domain/guest/guest";
import { getInitials } from "../../domain/guest/initials";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { defineStyles } from "../../theme/defineStyles";

const NOTES_PREVIEW_LENGTH = 40;

type Props = {
  event: AgencyEvent;
  guestId: string;
  onCheckIn: (guest: Guest) => void;
  onShowDetails: (guestId: string) => void;
};

/** Reads its own guest from the store, so that a check-in re-renders this row and not the list. */
export function GuestRow({ event, guestId, onCheckIn, onShowDetails }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, joinFacts } = useFormatters();
  const guest = useRecord("guests", guestId, event.id);
  if (guest === undefined) return null;

  const time = guest.checkedInAt && formatTime(guest.checkedInAt, event.timeZone);
  const notes = truncate(guest.notes?.replace(/\s+/g, " "), {
    length: NOTES_PREVIEW_LENGTH,
    omission: "…",
  });

  return (
    <Row
      title={guest.name}
      subtitle={joinFacts(
        guest.walkIn && t("guests.walkIn.label"),
        guest.group,
        guest.company,
        notes,
      )}
      spokenDetail={time ? t("guests.arrivedAt", { time }) : t("guests.notArrived")}
      leading={
        time ? (
          <IconTile icon={TickCircle} tone="success" isBold />
        ) : (
          <View aria-hidden style={styles.initials}>
            <AppText variant="label" tone="neutral" allowFontScaling={false}>
              {getInitials(guest.name)}
            </AppText>
          </View>
        )
      }
      // Not `badges`, which would add a line to every arrived guest on a narrow screen.
      trailing={time && <Badge label={time} tone="success" />}
      trailingControl={<RowMenuButton name={guest.name} onPress={() => onShowDetails(guestId)} />}
      onPress={() => onCheckIn(guest)}
      onLongPress={() => onShowDetails(guestId)}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  initials: {
    width: 38,
    height: 38,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.field,
  },
}));
