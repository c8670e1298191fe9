import { useNavigation } from "@react-navigation/native";
import PauseCircle from "iconsax-react-nativejs/dist/cjs/PauseCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import type { Reminder } from "../../domain/reminder/reminder";
import { getReminderStatus, isReminderPaused } from "../../domain/reminder/reminderStatus";
import { toInstant } from "../../domain/time/zonedTime";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useRecord } from "../../redux/hooks";
import { deleteReminders } from "../../redux/slices/remindersSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { createOpenTargetAction } from "./createOpenTargetAction";
import { FireAtShortcuts } from "./FireAtShortcuts";
import { ReminderTargetFields } from "./ReminderTargetFields";
import { useReminderForm, type TargetIds } from "./useReminderForm";

export function ReminderEditorScreen({ route }: StackScreenProps<"ReminderEditor">): ReactNode {
  const { reminderId, ...initialIds } = route.params;
  const reminder = useRecord("reminders", reminderId);
  const isMissing = reminderId !== undefined && reminder === undefined;
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <ReminderEditor reminder={reminder} initialIds={initialIds} />;
}

type Props = { reminder?: Reminder; initialIds: TargetIds };

function ReminderEditor({ reminder, initialIds }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localization } = useServices();
  const commit = useCommit();
  const getZoneLabel = useZoneLabel();
  const now = useNow();
  const form = useReminderForm(reminder, initialIds);
  const event = useRecord("events", form.values.eventId);
  const task = useRecord("tasks", form.values.taskId, form.values.eventId);
  const timeZone = event?.timeZone ?? localization.getDeviceLocale().timeZone;
  const openTargetAction = reminder && createOpenTargetAction({ event, task });

  function deleteReminder({ id }: Reminder): void {
    void commit(deleteReminders([id]), { undoMessage: t("reminders.deleted", { count: 1 }) });
  }

  return (
    <FormScreen
      form={form}
      title={reminder ? t("reminders.edit") : t("reminders.new")}
      subtitle={reminder ? t(`reminders.state.${getReminderStatus(reminder, now)}`) : event?.name}
      submitLabel={t("reminders.editor.save")}
      headerActions={
        reminder && (
          <DeleteButton
            label={t("reminders.editor.delete")}
            onPress={() => deleteReminder(reminder)}
          />
        )
      }
    >
      {isReminderPaused({ event, task }) && (
        <Banner icon={PauseCircle} message={t("reminders.editor.paused")} />
      )}
      <FormSection>
        <TextField
          {...form.getFieldProps("title")}
          label={t("reminders.editor.title")}
          placeholder={t("reminders.editor.titlePlaceholder")}
        />
        <DateTimeField
          {...form.getFieldProps("fireAt")}
          label={t("reminders.editor.fireAt")}
          hint={getZoneLabel(toInstant(form.values.fireAt, timeZone), timeZone)}
        />
        <FireAtShortcuts
          {...form.getFieldProps("fireAt")}
          targetAt={task?.dueAt ?? event?.startAt}
          timeZone={timeZone}
          now={now}
        />
      </FormSection>
      <FormSection title={t("reminders.editor.target")}>
        <ReminderTargetFields event={event} task={task} now={now} onChange={form.changeTarget} />
        {openTargetAction && (
          <Button
            variant="tonal"
            label={task ? t("reminders.editor.openTask") : t("reminders.editor.openEvent")}
            onPress={() => navigation.dispatch(openTargetAction)}
          />
        )}
      </FormSection>
    </FormScreen>
  );
}
