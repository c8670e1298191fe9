import { useNavigation } from "@react-navigation/native";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import UserRemove from "iconsax-react-nativejs/dist/cjs/UserRemove";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/sheet/Sheet";
import { SheetRow } from "../../components/sheet/SheetRow";
import type { AgencyEvent } from "../../domain/event/event";
import type { Guest } from "../../domain/guest/guest";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import type { GuestActions } from "./useGuestActions";

type Props = { event: AgencyEvent; guestId: string; actions: GuestActions; onClose: () => void };

export function GuestDetailsSheet({ event, guestId, actions, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime, joinFacts } = useFormatters();
  const guest = useRecord("guests", guestId, event.id);
  if (guest === undefined) return null;

  const { checkedInAt } = guest;
  const arrival = checkedInAt
    ? joinFacts(
        t("guests.arrivedAt", { time: formatTime(checkedInAt, event.timeZone) }),
        formatDate(checkedInAt, event.timeZone, "weekdayDayMonth"),
      )
    : t("guests.notArrived");

  const createPressHandler = (action: (guest: Guest) => unknown) => () => {
    onClose();
    action(guest);
  };

  return (
    <Sheet
      title={guest.name}
      subtitle={joinFacts(guest.walkIn && t("guests.walkIn.label"), arrival)}
      onClose={onClose}
    >
      <GuestFacts guest={guest} />
      {checkedInAt ? (
        <SheetRow
          icon={UserRemove}
          label={t("guests.cancelCheckIn")}
          onPress={createPressHandler(actions.cancelCheckIn)}
        />
      ) : (
        <Button
          icon={TickCircle}
          label={t("guests.checkIn")}
          onPress={createPressHandler(actions.checkInGuest)}
        />
      )}
      <SheetRow
        icon={Edit2}
        label={t("guests.editor.edit")}
        onPress={createPressHandler(() =>
          navigation.navigate("GuestEditor", { eventId: event.id, guestId }),
        )}
      />
      <SheetRow
        icon={Trash}
        label={t("guests.delete")}
        isDestructive
        onPress={createPressHandler(actions.deleteGuest)}
      />
    </Sheet>
  );
}

function GuestFacts({ guest }: { guest: Guest }): ReactNode {
  const { t } = useTranslation();
  const { keepLeftToRight } = useFormatters();
  const facts = [
    { label: t("guests.editor.group"), text: guest.group },
    { label: t("guests.editor.company"), text: guest.company },
    { label: t("guests.editor.email"), text: guest.email && keepLeftToRight(guest.email) },
    {
      label: t("guests.editor.ticketCode"),
      text: guest.ticketCode && keepLeftToRight(guest.ticketCode),
    },
    { label: t("common.notes"), text: guest.notes },
  ].filter(({ text }) => text !== undefined);
  if (facts.length === 0) return null;

  return (
    <View style={styles.facts}>
      {facts.map(({ label, text }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText tone="neutral" style={styles.text}>
            {label}
          </AppText>
          <AppText variant="rowTitle" selectable style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: 4, paddingBottom: 10, gap: 10 },
  fact: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 16 },
  text: { maxWidth: "100%" },
});
