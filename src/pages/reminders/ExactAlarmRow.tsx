import Timer1 from "iconsax-react-nativejs/dist/cjs/Timer1";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { useSyncNotifications } from "./useSyncNotifications";

/** Android does not tell the app whether exact alarms are allowed, so this is a hint, not a warning. */
export function ExactAlarmRow({ openSettings }: { openSettings: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const syncNotifications = useSyncNotifications();

  async function openAndReschedule(): Promise<void> {
    await openSettings().catch(console.warn);
    await syncNotifications({ rescheduleAll: true });
  }

  return (
    <Row
      title={t("reminders.exactAlarm.title")}
      subtitle={t("reminders.exactAlarm.message")}
      leading={<IconTile icon={Timer1} tone="neutral" />}
      trailing={<Chevron />}
      onPress={openAndReschedule}
    />
  );
}
