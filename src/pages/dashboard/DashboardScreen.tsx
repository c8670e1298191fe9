import { useNavigation } from "@react-navigation/native";
import Notification from "iconsax-react-nativejs/dist/cjs/Notification";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { SectionHeader } from "../../components/list/SectionHeader";
import { AddButton } from "../../components/screen/AddButton";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import type { Task } from "../../domain/task/task";
import type { Instant } from "../../domain/time/zonedTime";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectDueTasks } from "../../redux/selectors/taskSelectors";
import { getRecords } from "../../redux/workspace/workspace";
import { CARD_GAP, GUTTER } from "../../theme/layout";
import { BackupSuggestion } from "../backup/BackupSuggestion";
import { DashboardColumn } from "./DashboardColumn";
import { useAgendaEntries } from "./useAgendaEntries";
import { useEventEntries } from "./useEventEntries";
import { WelcomeState } from "./WelcomeState";

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinFacts } = useFormatters();
  const { timeZone } = useServices().localization.getDeviceLocale();
  const navigation = useNavigation();
  const now = useNow();
  const hasEvents = useWorkspace((workspace) => getRecords(workspace, "events").length > 0);
  const dueTasks = useWorkspace((workspace) => selectDueTasks(workspace, now));

  return (
    <Screen>
      <ScreenHeader
        title={t("common.today")}
        subtitle={joinFacts(
          formatDate(now, timeZone, "long"),
          dueTasks.length > 0 && t("dashboard.tasksDue", { count: dueTasks.length }),
        )}
      >
        <IconButton
          icon={Notification}
          label={t("dashboard.reminders")}
          onPress={() => navigation.navigate("Reminders")}
        />
      </ScreenHeader>
      {hasEvents ? <DashboardBody dueTasks={dueTasks} now={now} /> : <WelcomeState />}
      <AddButton label={t("events.new")} onPress={() => navigation.navigate("EventEditor", {})} />
    </Screen>
  );
}

const BACKUP_ENTRY = { key: "backup", kind: "backup", render: () => <SpacedBackupSuggestion /> };
const NOTHING_DUE_ENTRY = { key: "nothingDue", kind: "nothingDue", render: () => <NothingDue /> };

function DashboardBody({ dueTasks, now }: { dueTasks: readonly Task[]; now: Instant }): ReactNode {
  const isTablet = useIsTablet();
  const { featured, upcoming } = useEventEntries(now);
  const agendaEntries = useAgendaEntries(dueTasks, now);
  const agenda = dueTasks.length > 0 ? agendaEntries : [NOTHING_DUE_ENTRY, ...agendaEntries];
  return (
    <View style={styles.columns}>
      <DashboardColumn
        entries={[...featured, BACKUP_ENTRY, ...(isTablet ? [] : agenda), ...upcoming]}
      />
      {isTablet && <DashboardColumn entries={agenda} style={styles.secondColumn} />}
    </View>
  );
}

/** The empty view makes the gap apply only while the suggestion renders something. */
function SpacedBackupSuggestion(): ReactNode {
  return (
    <View style={styles.spaced}>
      <View />
      <BackupSuggestion />
    </View>
  );
}

function NothingDue(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("dashboard.dueTasks")} />
      <RowGroup>
        <Row
          title={t("dashboard.nothingDue")}
          subtitle={t("dashboard.nothingDueHint")}
          leading={<IconTile icon={TickCircle} tone="success" />}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  spaced: { gap: CARD_GAP },
  // The two columns share one gutter.
  secondColumn: { marginStart: -GUTTER },
});
