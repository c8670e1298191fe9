import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Notification from "iconsax-react-nativejs/dist/cjs/Notification";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList, type ListSection } from "../../components/list/GroupedList";
import { RowGroup } from "../../components/list/RowGroup";
import { AddButton } from "../../components/screen/AddButton";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { Toolbar } from "../../components/screen/Toolbar";
import { groupRemindersByPeriod } from "../../domain/reminder/groupRemindersByPeriod";
import type { Reminder } from "../../domain/reminder/reminder";
import { REMINDER_STATUSES, type ReminderStatus } from "../../domain/reminder/reminderStatus";
import { useCommit } from "../../hooks/useCommit";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectRemindersByStatus } from "../../redux/selectors/reminderSelectors";
import { deleteReminders } from "../../redux/slices/remindersSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { CARD_GAP } from "../../theme/layout";
import { ExactAlarmRow } from "./ExactAlarmRow";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen({ navigation }: StackScreenProps<"Reminders">): ReactNode {
  const { t } = useTranslation();
  const { localization, system } = useServices();
  const { formatNumber } = useFormatters();
  const commit = useCommit();
  const now = useNow();
  const [status, setStatus] = useState<ReminderStatus>("upcoming");
  const remindersByStatus = useWorkspace((workspace) => selectRemindersByStatus(workspace, now));
  const reminders = remindersByStatus[status];

  function addReminder(): void {
    setStatus("upcoming");
    navigation.navigate("ReminderEditor", {});
  }

  function clearList(): void {
    void commit(deleteReminders(reminders.map(({ id }) => id)), {
      undoMessage: t("reminders.deleted", { count: reminders.length }),
    });
  }

  function listSections(): ListSection<Reminder>[] {
    if (status !== "upcoming") {
      const action = { label: t("reminders.clear"), onPress: clearList };
      return [
        { key: status, header: { title: t("reminders.latestFirst"), action }, items: reminders },
      ];
    }
    const { timeZone } = localization.getDeviceLocale();
    return groupRemindersByPeriod(reminders, now, timeZone).map(({ period, items }) => ({
      key: period,
      header: { title: t(`reminders.period.${period}`), detail: formatNumber(items.length) },
      items,
    }));
  }

  const exactAlarmHint = system.openExactAlarmSettings &&
    status === "upcoming" &&
    reminders.length > 0 && (
      <View style={styles.footer}>
        <RowGroup>
          <ExactAlarmRow openSettings={system.openExactAlarmSettings} />
        </RowGroup>
      </View>
    );

  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader
          title={t("reminders.title")}
          subtitle={t("reminders.upcomingCount", { count: remindersByStatus.upcoming.length })}
          onBack={() => navigation.goBack()}
        />
        <Toolbar>
          <ChipRow>
            {REMINDER_STATUSES.map((option) => (
              <Chip
                key={option}
                label={t(`reminders.filter.${option}`)}
                count={remindersByStatus[option].length || undefined}
                isSelected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ChipRow>
        </Toolbar>
        <GroupedList
          key={status}
          sections={listSections()}
          getKey={(reminder) => reminder.id}
          renderRow={(reminder) => <ReminderRow reminder={reminder} />}
          header={<NotificationPermissionBanner />}
          footer={exactAlarmHint || undefined}
          emptyState={
            <EmptyState
              icon={Notification}
              title={t(`reminders.empty.${status}.title`)}
              hint={t(`reminders.empty.${status}.hint`)}
            >
              <Button icon={Add} label={t("reminders.add")} onPress={addReminder} />
            </EmptyState>
          }
        />
      </FormColumn>
      <AddButton label={t("reminders.new")} onPress={addReminder} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: CARD_GAP * 2 },
});
