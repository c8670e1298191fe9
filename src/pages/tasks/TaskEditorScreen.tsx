import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Chip, ChipWrap } from "../../components/Chip";
import { DeleteButton } from "../../components/DeleteButton";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { SwitchField } from "../../components/form/SwitchField";
import { TextField } from "../../components/form/TextField";
import type { AgencyEvent } from "../../domain/event/event";
import type { Task } from "../../domain/task/task";
import { listAssignees } from "../../domain/task/taskAssignees";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord, useRecords } from "../../redux/hooks";
import { deleteTask } from "../../redux/slices/tasksSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { SupplierField } from "../contacts/SupplierField";
import { OffsetField } from "./OffsetField";
import { useTaskForm } from "./useTaskForm";

const MAX_ASSIGNEE_SUGGESTIONS = 6;

export function TaskEditorScreen({ route }: StackScreenProps<"TaskEditor">): ReactNode {
  const { eventId, taskId } = route.params;
  const event = useRecord("events", eventId);
  const task = useRecord("tasks", taskId, eventId);
  const isMissing = event === undefined || (taskId !== undefined && task === undefined);
  useCloseWhenMissing(isMissing);
  // A tapped notification can change the params of an open editor, which must then start afresh.
  return isMissing ? null : <TaskEditor key={taskId} event={event} task={task} />;
}

function TaskEditor({ event, task }: { event: AgencyEvent; task?: Task }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, joinFacts } = useFormatters();
  const commit = useCommit();
  const { form, todayOffset, reminderTimes } = useTaskForm(event, task);
  const assignees = listAssignees(useRecords("tasks", event.id)).slice(0, MAX_ASSIGNEE_SUGGESTIONS);

  function removeTask({ id: taskId }: Task): void {
    void commit(deleteTask({ eventId: event.id, taskId }), { undoMessage: t("tasks.deleted") });
  }

  return (
    <FormScreen
      form={form}
      title={task ? t("tasks.editor.edit") : t("tasks.editor.new")}
      subtitle={event.name}
      submitLabel={t("tasks.editor.save")}
      headerActions={
        task && <DeleteButton label={t("tasks.editor.delete")} onPress={() => removeTask(task)} />
      }
    >
      <FormSection>
        <TextField
          {...form.getFieldProps("title")}
          label={t("tasks.editor.title")}
          placeholder={t("tasks.editor.titlePlaceholder")}
          autoFocus={!task}
        />
        {task && <SwitchField {...form.getFieldProps("done")} label={t("common.done")} />}
      </FormSection>
      <FormSection title={t("tasks.editor.when")}>
        <OffsetField
          {...form.getFieldProps("offsetDays")}
          event={event}
          todayOffset={todayOffset}
        />
        {reminderTimes?.length === 0 ? (
          <AppText variant="secondary">{t("tasks.editor.tooLateToRemind")}</AppText>
        ) : (
          <SwitchField
            {...form.getFieldProps("hasReminder")}
            label={t("tasks.editor.remindMe")}
            hint={
              reminderTimes &&
              joinFacts(...reminderTimes.map((fireAt) => formatDateTime(fireAt, event.timeZone)))
            }
          />
        )}
      </FormSection>
      <FormSection title={t("tasks.editor.who")}>
        <TextField
          {...form.getFieldProps("assignee")}
          kind="name"
          label={t("tasks.editor.assignee")}
        />
        {assignees.length > 0 && (
          <ChipWrap>
            {assignees.map((assignee) => (
              <Chip
                key={assignee}
                fill="field"
                label={assignee}
                isSelected={assignee === form.values.assignee}
                onPress={() => form.setValues({ assignee })}
              />
            ))}
          </ChipWrap>
        )}
        <SupplierField {...form.getFieldProps("supplierId")} eventId={event.id} />
      </FormSection>
    </FormScreen>
  );
}
