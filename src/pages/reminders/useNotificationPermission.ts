import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { NotificationPermission } from "../../domain/ports/notifier";
import { useServices } from "../../hooks/useServices";
import { useSyncNotifications } from "./useSyncNotifications";

type PermissionState = {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
};

/** Reads the permission again when the screen or the app comes back into view. */
export function useNotificationPermission(): PermissionState {
  const { notifier, system } = useServices();
  const syncNotifications = useSyncNotifications();
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      function refreshPermission(): void {
        notifier.permission().then(setPermission, console.warn);
      }
      refreshPermission();
      return system.addForegroundListener(refreshPermission);
    }, [notifier, system]),
  );

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission().then(setPermission, console.warn);
    await syncNotifications();
  }

  return { permission, requestPermission };
}
