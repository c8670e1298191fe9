import { useNavigation, StackActions } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import { reminderSchema, type Reminder } from "../../domain/reminder/reminder";
import type { ReminderTarget } from "../../domain/reminder/reminderStatus";
import { suggestFireAt } from "../../domain/reminder/reminderTiming";
import {
  toEditedInstant,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from "../../domain/time/zonedTime";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useAppStore } from "../../redux/hooks";
import { findReminderTarget } from "../../redux/selectors/reminderSelectors";
import { saveReminder } from "../../redux/slices/remindersSlice";
import { useSyncNotifications } from "./useSyncNotifications";

export type TargetIds = Pick<Reminder, "eventId" | "taskId">;

type ReminderValues = TargetIds & {
  title: string;
  /** In the zone of the event, or of the device when there is no event. */
  fireAt: LocalDateTime;
};

type ReminderForm = Form<ReminderValues> & {
  /** Also refreshes the title and the time, unless the user has set them. */
  changeTarget: (targetIds: TargetIds) => void;
};

export function useReminderForm(
  reminder: Reminder | undefined,
  initialIds: TargetIds,
): ReminderForm {
  const { t } = useTranslation();
  const { clock, createId, localization, notifier } = useServices();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const store = useAppStore();
  const commit = useCommit();
  const syncNotifications = useSyncNotifications();
  const lacksPermission = useRef(false);

  function getTarget(targetIds: TargetIds): ReminderTarget {
    return findReminderTarget(store.getState().workspace, targetIds);
  }

  function getTimeZone(targetIds: TargetIds): string {
    return getTarget(targetIds).event?.timeZone ?? localization.getDeviceLocale().timeZone;
  }

  function getFireAt(values: ReminderValues): Instant {
    return toEditedInstant(values.fireAt, getTimeZone(values), reminder?.fireAt);
  }

  function suggestValues(targetIds: TargetIds): ReminderValues {
    const { event, task } = getTarget(targetIds);
    const { reminderLeadMin } = store.getState().workspace.settings;
    const fireAt = suggestFireAt(task?.dueAt ?? event?.startAt, reminderLeadMin, clock.getNow());
    return {
      eventId: event?.id,
      taskId: task?.id,
      title: task?.title ?? event?.name ?? "",
      fireAt: toLocalDateTime(fireAt, getTimeZone(targetIds)),
    };
  }

  const [identity] = useState(
    () => reminder ?? { id: createId(), notificationId: createId(), delivered: false },
  );
  const [suggestedValues, setSuggestedValues] = useState(() =>
    suggestValues(reminder ?? initialIds),
  );
  const [initialValues] = useState(() =>
    reminder === undefined
      ? suggestedValues
      : {
          ...suggestedValues,
          title: reminder.title,
          fireAt: toLocalDateTime(reminder.fireAt, getTimeZone(reminder)),
        },
  );

  const form = useForm({
    initialValues,
    toInput: (values) => ({ ...identity, ...values, fireAt: getFireAt(values) }),
    schema: reminderSchema,
    validate: (values) =>
      getFireAt(values) > clock.getNow() ? {} : { fireAt: t("reminders.editor.past") },
    async onSubmit(savedReminder) {
      if ((await commit(saveReminder(savedReminder))) === null) return false;
      showToast({ tone: "success", message: t("reminders.saved") });
      await syncNotifications({ requestPermission: true });
      lacksPermission.current = (await notifier.permission().catch(console.warn)) !== "granted";
      return true;
    },
    onSaved() {
      // The list shows the permission banner, which the screen that opened the editor may not.
      if (lacksPermission.current) navigation.dispatch(StackActions.popTo("Reminders"));
      else closeScreen();
    },
  });

  function changeTarget(targetIds: TargetIds): void {
    const nextValues = suggestValues(targetIds);
    const { title, fireAt } = form.values;
    form.setValues({
      ...nextValues,
      title: title === "" || title === suggestedValues.title ? nextValues.title : title,
      fireAt: fireAt === suggestedValues.fireAt ? nextValues.fireAt : fireAt,
    });
    setSuggestedValues(nextValues);
  }

  return { ...form, changeTarget };
}
