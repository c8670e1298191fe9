import RowVertical from "iconsax-react-nativejs/dist/cjs/RowVertical";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipWrap } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/list/GroupedList";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import type { AgencyEvent } from "../../domain/event/event";
import { IMPORT_LISTS } from "../../domain/import/importLists";
import type { ImportKind } from "../../domain/import/listDefinition";
import { createImportOptions } from "../../domain/import/readList";
import { findUnmappedFields, type TableLayout } from "../../domain/import/tableLayout";
import { CARD_GAP } from "../../theme/layout";
import { LayoutEditor } from "./LayoutEditor";
import { PreviewFooter } from "./PreviewFooter";
import { QuestionCard } from "./QuestionCard";
import { SummaryCard } from "./SummaryCard";
import type { ImportPreview, ImportSession } from "./useImportSession";
import { usePreviewSections, type PreviewTab } from "./usePreviewSections";

type Props = {
  kind: ImportKind;
  event: AgencyEvent;
  session: ImportSession;
  preview: ImportPreview;
};

export function PreviewStep({ kind, event, session, preview }: Props): ReactNode {
  const { t } = useTranslation();
  const { plan, options, sheets } = preview;
  const list = IMPORT_LISTS[kind];
  const unmappedField = findUnmappedFields(list, options.layout.mapping)?.[0];
  const [selectedTab, setSelectedTab] = useState<PreviewTab>(unmappedField ? "columns" : "entries");
  const [tickedGuestIds, setTickedGuestIds] = useState<ReadonlySet<string>>(new Set());

  // A ticked guest is removed only while the plan still lists that guest as missing.
  const removedGuestIds = plan.missingGuests
    .map(({ id }) => id)
    .filter((id) => tickedGuestIds.has(id));

  const allTabs: { id: PreviewTab; count?: number; isHidden?: boolean }[] = [
    { id: "entries", count: plan.entries.length },
    { id: "columns" },
    {
      id: "skipped",
      count: plan.skippedRows.length,
      isHidden: plan.skippedRows.length + plan.optionalRows.length === 0,
    },
    { id: "warnings", count: plan.warnings.length, isHidden: plan.warnings.length === 0 },
    { id: "missing", count: plan.missingGuests.length, isHidden: plan.missingGuests.length === 0 },
  ];
  const tabs = allTabs.filter(({ isHidden }) => !isHidden);
  const tab = tabs.some(({ id }) => id === selectedTab) ? selectedTab : "entries";

  const sections = usePreviewSections({
    tab,
    plan,
    event,
    includedRows: {
      keys: options.includedRowNumbers,
      onChange: (includedRowNumbers) => session.changeOptions({ includedRowNumbers }),
    },
    removedGuests: { keys: tickedGuestIds, onChange: setTickedGuestIds },
  });

  function changeLayout(layout: TableLayout): void {
    const isSameSheet = layout.sheet === options.layout.sheet;
    session.changeOptions(isSameSheet ? { layout } : createImportOptions(layout));
  }

  const header: ReactElement = (
    <View style={styles.header}>
      <SummaryCard preview={preview} removedCount={removedGuestIds.length} />
      {plan.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answers={options.answers}
          onChange={(answers) => session.changeOptions({ answers })}
        />
      ))}
      <View role="tablist">
        <ChipWrap>
          {tabs.map(({ id, count }) => (
            <Chip
              key={id}
              role="tab"
              label={id === "entries" ? t(`imports.${kind}.tab`) : t(`imports.tabs.${id}`)}
              count={count}
              isSelected={id === tab}
              onPress={() => setSelectedTab(id)}
            />
          ))}
        </ChipWrap>
      </View>
    </View>
  );

  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader
          title={t(`imports.${kind}.title`)}
          subtitle={event.name}
          onBack={session.closePreview}
        />
        <GroupedList
          sections={sections}
          getKey={(item) => item.key}
          renderRow={(item) => item.renderRow()}
          header={header}
          emptyState={
            tab === "columns" ? (
              <LayoutEditor
                list={list}
                sheets={sheets}
                layout={options.layout}
                onChange={changeLayout}
              />
            ) : (
              <EmptyState
                icon={RowVertical}
                title={t("imports.noEntries")}
                hint={t("imports.noEntriesHint")}
              />
            )
          }
        />
      </FormColumn>
      <PreviewFooter
        kind={kind}
        eventId={event.id}
        preview={preview}
        progress={session.progress}
        unmappedField={unmappedField}
        removedGuestIds={removedGuestIds}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingTop: 2, paddingBottom: 8 },
});
