import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppStore } from "../../redux/hooks";
import { findReminderTarget } from "../../redux/selectors/reminderSelectors";
import type { SyncOptions } from "../../redux/thunks/syncNotifications";
import { getRecords } from "../../redux/workspace/workspace";
import { createOpenTargetAction } from "./createOpenTargetAction";
import { useSyncNotifications } from "./useSyncNotifications";

const WATCHED_TYPES = ["reminders", "tasks", "events"] as const;

/** Connects the loaded workspace to the system's notifications. Render it after the navigator. */
export function NotificationBridge(): null {
  useAutomaticSync();
  useNotificationResponses();
  return null;
}

/** Syncs at launch, on return to the foreground, and after each commit that can affect a reminder. */
function useAutomaticSync(): void {
  const { system } = useServices();
  const store = useAppStore();
  const syncNotifications = useSyncNotifications();
  const startSync = useEffectEvent((options?: SyncOptions) => void syncNotifications(options));

  useEffect(() => {
    startSync({ rescheduleAll: true });
    return system.addForegroundListener(() => startSync());
  }, [system]);

  useEffect(() => {
    let previousTables = store.getState().workspace.tables;
    return store.subscribe(() => {
      const { tables } = store.getState().workspace;
      const hasChanged = WATCHED_TYPES.some((type) => tables[type] !== previousTables[type]);
      previousTables = tables;
      if (hasChanged) startSync();
    });
  }, [store]);
}

function useNotificationResponses(): void {
  const { notifier } = useServices();
  const store = useAppStore();
  const navigation = useNavigation();

  const openTarget = useEffectEvent((notificationId: string) => {
    const { workspace } = store.getState();
    const reminder = getRecords(workspace, "reminders").find(
      (candidate) => candidate.notificationId === notificationId,
    );
    if (reminder === undefined) {
      navigation.navigate("Reminders");
      return;
    }
    navigation.dispatch(
      createOpenTargetAction(findReminderTarget(workspace, reminder)) ??
        StackActions.push("ReminderEditor", { reminderId: reminder.id }),
    );
  });

  useEffect(
    () => notifier.addResponseListener((notificationId) => openTarget(notificationId)),
    [notifier],
  );
}
