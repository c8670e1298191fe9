import type { Icon } from "iconsax-react-nativejs";
import CloseCircle from "iconsax-react-nativejs/dist/cjs/CloseCircle";
import UserTick from "iconsax-react-nativejs/dist/cjs/UserTick";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import difference from "lodash/difference";
import partition from "lodash/partition";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { CheckMark } from "../../components/Checkbox";
import { IconTile } from "../../components/IconTile";
import type { ListSection } from "../../components/list/GroupedList";
import { Row } from "../../components/list/Row";
import type { SectionHeaderProps } from "../../components/list/SectionHeader";
import { TextRow } from "../../components/list/TextRow";
import type { AgencyEvent } from "../../domain/event/event";
import type { Guest } from "../../domain/guest/guest";
import type { ImportPlan } from "../../domain/import/importPlan";
import type { RowIssue, SkipReason, WarningReason } from "../../domain/import/listDefinition";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { Tone } from "../../theme/palette";
import { EntryRow } from "./EntryRow";

export type PreviewTab = "entries" | "columns" | "skipped" | "warnings" | "missing";

type PreviewItem = { key: string; renderRow: () => ReactNode };

type Selection<Key> = {
  keys: ReadonlySet<Key>;
  onChange: (keys: ReadonlySet<Key>) => void;
};

type Options = {
  tab: PreviewTab;
  plan: ImportPlan;
  event: AgencyEvent;
  includedRows: Selection<number>;
  removedGuests: Selection<string>;
};

type Issue = RowIssue<SkipReason | WarningReason>;
type RowText = { title: string; subtitle: string };
type SelectableRow<Key> = { key: Key; describeRow: () => RowText };

function toggleKey<Key>({ keys, onChange }: Selection<Key>, key: Key): void {
  const nextKeys = new Set(keys);
  if (!nextKeys.delete(key)) nextKeys.add(key);
  onChange(nextKeys);
}

/** Returns the list sections of one tab. A row's text is formatted only when the row is drawn. */
export function usePreviewSections(options: Options): ListSection<PreviewItem>[] {
  const { tab, plan, event, includedRows, removedGuests } = options;
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();

  function describeIssue({ rowNumber, reason, text }: Issue): RowText {
    const subtitle = joinFacts(
      t("imports.rowNumber", { rowNumber }),
      t(`imports.reasons.${reason}`),
    );
    return { title: text, subtitle };
  }

  function renderIssue(issue: Issue, icon: Icon, tone: Tone): ReactNode {
    const { title, subtitle } = describeIssue(issue);
    return <TextRow icon={icon} tone={tone} title={title} text={subtitle} />;
  }

  function describeGuest({ name, group, company }: Guest): RowText {
    return { title: name, subtitle: joinFacts(group, company) };
  }

  function createReadOnlySection<Item>(
    title: string,
    items: readonly Item[],
    renderItem: (item: Item) => ReactNode,
  ): ListSection<PreviewItem> {
    return {
      key: title,
      header: { title },
      items: items.map((item, index) => ({
        key: `${tab}:readOnly:${index}`,
        renderRow: () => renderItem(item),
      })),
    };
  }

  function createSelectableSection<Key>(
    title: string,
    rows: readonly SelectableRow<Key>[],
    selection: Selection<Key>,
    selectedBadge?: ReactNode,
  ): ListSection<PreviewItem> {
    const isAllSelected = rows.every(({ key }) => selection.keys.has(key));
    const action: SectionHeaderProps["action"] = {
      label: isAllSelected ? t("imports.selectNone") : t("imports.selectAll"),
      onPress: () => selection.onChange(new Set(isAllSelected ? [] : rows.map(({ key }) => key))),
    };
    const items = rows.map(({ key, describeRow }, index) => ({
      key: `${tab}:selectable:${index}`,
      renderRow: () => (
        <Row
          {...describeRow()}
          role="checkbox"
          aria-checked={selection.keys.has(key)}
          leading={<CheckMark isChecked={selection.keys.has(key)} />}
          badges={selection.keys.has(key) && selectedBadge}
          onPress={() => toggleKey(selection, key)}
        />
      ),
    }));
    return { key: title, header: { title, action }, items };
  }

  switch (tab) {
    case "columns":
      return [];
    case "entries": {
      const items = plan.entries.map((entry) => ({
        key: `${tab}:${entry.rowNumber}`,
        renderRow: () => <EntryRow entry={entry} event={event} />,
      }));
      return [{ key: tab, items }];
    }
    case "warnings":
      return [
        createReadOnlySection(t("imports.warningsTitle"), plan.warnings, (issue) =>
          renderIssue(issue, Warning2, "warning"),
        ),
      ];
    case "skipped": {
      const optionalRows = plan.optionalRows.map((issue) => ({
        key: issue.rowNumber,
        describeRow: () => describeIssue(issue),
      }));
      const unusableRows = difference(plan.skippedRows, plan.optionalRows);
      return [
        createSelectableSection(t("imports.skipped.optional"), optionalRows, includedRows),
        createReadOnlySection(t("imports.skipped.unusable"), unusableRows, (issue) =>
          renderIssue(issue, CloseCircle, "danger"),
        ),
      ];
    }
    case "missing": {
      const [arrivedGuests, absentGuests] = partition(plan.missingGuests, "checkedInAt");
      const removableRows = absentGuests.map((guest) => ({
        key: guest.id,
        describeRow: () => describeGuest(guest),
      }));
      return [
        createSelectableSection(
          t("imports.missing.removable"),
          removableRows,
          removedGuests,
          <Badge label={t("imports.missing.remove")} tone="danger" />,
        ),
        createReadOnlySection(t("imports.missing.arrived"), arrivedGuests, (guest) => (
          <Row {...describeGuest(guest)} leading={<IconTile icon={UserTick} tone="success" />} />
        )),
      ];
    }
  }
}
