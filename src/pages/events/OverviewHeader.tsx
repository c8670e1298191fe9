import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { Icon } from "iconsax-react-nativejs";
import People from "iconsax-react-nativejs/dist/cjs/People";
import Wallet2 from "iconsax-react-nativejs/dist/cjs/Wallet2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import type { AgencyEvent } from "../../domain/event/event";
import { getLastEventDate } from "../../domain/event/eventDay";
import { toLocalDate } from "../../domain/time/zonedTime";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import type { Formatters } from "../../i18n/formatters";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecords, useWorkspace } from "../../redux/hooks";
import { selectBudgetTotals } from "../../redux/selectors/budgetSelectors";
import type { EventTabName, RootStackParams } from "../../routes/routeParams";
import { CARD_GAP } from "../../theme/layout";
import type { Tone } from "../../theme/palette";
import { EventStatusBadge } from "./EventStatusBadge";
import { EventSummary } from "./EventSummary";
import { StatusPrompt } from "./StatusPrompt";
import { useGuestCount } from "./useGuestCount";

type OverviewNavigation = NavigationProp<RootStackParams & Record<EventTabName, undefined>>;

/** "16 Oct 2027", "16 – 18 Nov 2027" or "30 Nov – 2 Dec". */
function formatEventDates(
  event: AgencyEvent,
  { formatLocalDate, localizeDigits }: Formatters,
  t: TFunction,
): string {
  const firstDate = toLocalDate(event.startAt, event.timeZone);
  const lastDate = getLastEventDate(event);
  if (firstDate === lastDate) return formatLocalDate(firstDate, "dayMonthYear");
  if (firstDate.slice(0, 7) !== lastDate.slice(0, 7)) {
    return `${formatLocalDate(firstDate, "dayMonth")} – ${formatLocalDate(lastDate, "dayMonth")}`;
  }
  return t("events.dayRange", {
    firstDay: formatLocalDate(firstDate, "day"),
    lastDay: formatLocalDate(lastDate, "day"),
    month: formatLocalDate(firstDate, "monthShort"),
    year: localizeDigits(firstDate.slice(0, 4)),
  });
}

/** The cards above the contacts of the Overview tab. */
export function OverviewHeader({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMoney, formatNumber, formatTime, joinFacts } = formatters;
  const navigation = useNavigation<OverviewNavigation>();
  const getZoneLabel = useZoneLabel();
  const guestCount = useGuestCount(event);
  const hasBudget = useRecords("budgetLines", event.id).length > 0;
  const { forecastMinor } = useWorkspace((workspace) => selectBudgetTotals(workspace, event.id));
  const { startAt, endAt, timeZone } = event;

  return (
    <View style={styles.header}>
      <Card isSummary>
        <EventSummary
          event={event}
          badge={<EventStatusBadge status={event.status} />}
          title={formatEventDates(event, formatters, t)}
          schedule={joinFacts(
            `${formatTime(startAt, timeZone)} – ${formatTime(endAt, timeZone)}`,
            getZoneLabel(startAt, timeZone),
          )}
        />
      </Card>
      <StatusPrompt event={event} />
      <View style={styles.tiles}>
        <FigureTile
          icon={Wallet2}
          tone="accent"
          label={t("events.overview.budgetForecast")}
          value={
            hasBudget ? formatMoney(forecastMinor, event.currency) : t("events.overview.noBudget")
          }
          onPress={() => navigation.navigate("Budget")}
        />
        <FigureTile
          icon={People}
          tone="success"
          label={t("events.guests")}
          value={guestCount > 0 ? formatNumber(guestCount) : t("events.overview.noGuests")}
          onPress={() => navigation.navigate("CheckIn", { eventId: event.id })}
        />
      </View>
    </View>
  );
}

type TileProps = { icon: Icon; tone: Tone; label: string; value: string; onPress: () => void };

function FigureTile({ icon, tone, label, value, onPress }: TileProps): ReactNode {
  return (
    <Card isSummary label={`${label}, ${value}`} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="secondary" style={styles.tileLabel}>
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2, gap: CARD_GAP },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: CARD_GAP },
  tile: { flexGrow: 1, minWidth: "46%" },
  tileLabel: { marginTop: 10 },
});
