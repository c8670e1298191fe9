import Timer1 from "iconsax-react-nativejs/dist/cjs/Timer1";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { GroupedList } from "../../components/list/GroupedList";
import { SectionHeader } from "../../components/list/SectionHeader";
import { FormColumn } from "../../components/screen/FormColumn";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import type { AgencyEvent } from "../../domain/event/event";
import { computeDueDate } from "../../domain/task/dueDate";
import { groupByOffset } from "../../domain/task/taskGroups";
import type { TemplateId } from "../../domain/template/template";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CARD_GAP } from "../../theme/layout";
import { formatGroupName, formatOffset } from "./formatOffset";
import { TemplateChecklist } from "./TemplateChecklist";
import { TemplateItemRow } from "./TemplateItemRow";
import { TemplateSummary } from "./TemplateSummary";
import { useTemplateSelection, type PreviewTask } from "./useTemplateSelection";

type Props = { event: AgencyEvent; templateId: TemplateId };

function isRescheduled(task: PreviewTask): boolean {
  return task.status !== "added" && task.offsetDays !== task.templateOffsetDays;
}

export function TemplatePreview({ event, templateId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, joinFacts } = useFormatters();
  const selection = useTemplateSelection(event, templateId);
  const { tasks, selectedCount, availableCount, checklistStatus, isSubmitting } = selection;
  const isEmpty = selectedCount === 0 && checklistStatus !== "selected";

  function getSubmitLabel(): string {
    if (isSubmitting) return t("common.saving");
    if (isEmpty) return t("templates.picker.nothingToAdd");
    if (selectedCount === 0) return t("templates.picker.addChecklist");
    return t("templates.picker.addTasks", { count: selectedCount });
  }

  function describeTask(task: PreviewTask): string {
    return joinFacts(
      formatOffset(task.offsetDays, t),
      formatLocalDate(computeDueDate(event, task.offsetDays), "dayMonth"),
      isRescheduled(task) &&
        t("templates.picker.movedFrom", { offset: formatOffset(task.templateOffsetDays, t) }),
    );
  }

  const header = (
    <View style={styles.header}>
      <TemplateSummary templateId={templateId} />
      {tasks.some(isRescheduled) && (
        <Banner
          icon={Timer1}
          title={t("templates.picker.shortNoticeTitle")}
          message={t("templates.picker.shortNotice")}
        />
      )}
      {availableCount > 0 && (
        <SectionHeader
          title={t("templates.picker.selected", { selected: selectedCount, total: availableCount })}
          action={{
            label:
              selectedCount === availableCount
                ? t("templates.picker.selectNone")
                : t("templates.picker.selectAll"),
            onPress: selection.toggleAllTasks,
          }}
        />
      )}
    </View>
  );

  return (
    <>
      <FormColumn isFilling>
        <GroupedList
          sections={groupByOffset(tasks).map((group) => ({
            key: String(group.labelOffset),
            header: { title: formatGroupName(group, t) },
            items: group.tasks,
          }))}
          getKey={(task) => task.name}
          header={header}
          footer={
            <TemplateChecklist
              templateId={templateId}
              status={checklistStatus}
              onToggle={selection.toggleChecklist}
            />
          }
          renderRow={(task) => (
            <TemplateItemRow
              title={t(`templates.tasks.${task.name}`)}
              subtitle={describeTask(task)}
              status={task.status}
              onToggle={() => selection.toggleTask(task.name)}
            />
          )}
        />
      </FormColumn>
      <ScreenFooter>
        <Button
          label={getSubmitLabel()}
          isLoading={isSubmitting}
          isDisabled={isEmpty && !isSubmitting}
          onPress={selection.applySelection}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
