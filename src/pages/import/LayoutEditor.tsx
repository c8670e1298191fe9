import truncate from "lodash/truncate";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormSection } from "../../components/form/FormSection";
import { SelectField } from "../../components/form/SelectField";
import type { Option } from "../../components/sheet/OptionSheet";
import type { ListDefinition } from "../../domain/import/listDefinition";
import { collapseWhitespace } from "../../domain/import/rowReader";
import {
  getColumnLetters,
  HEADER_SEARCH_ROW_COUNT,
  type Cell,
  type Sheet,
} from "../../domain/import/table/table";
import {
  assignColumn,
  findUnmappedFields,
  getSampleRows,
  guessSheetLayout,
  listSampleColumns,
  NO_HEADER,
  type TableLayout,
} from "../../domain/import/tableLayout";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CARD_GAP } from "../../theme/layout";
import { getFieldLabel } from "./getFieldLabel";

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 40;

type Props = {
  list: ListDefinition;
  sheets: readonly Sheet[];
  layout: TableLayout;
  onChange: (layout: TableLayout) => void;
};

function shortenCell(cell: Cell): string {
  return truncate(collapseWhitespace(String(cell)), { length: MAX_EXAMPLE_LENGTH, omission: "…" });
}

/** The sheet, the header row, and the column of each field. */
export function LayoutEditor({ list, sheets, layout, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const { sheet, headerRowIndex, mapping } = layout;
  const headers = sheet.rows[headerRowIndex]?.cells ?? [];
  const requiredField = findUnmappedFields(list, mapping)?.[0];

  function describeCells(cells: readonly Cell[]): string | undefined {
    const examples = cells.filter((cell) => cell !== "").slice(0, EXAMPLE_COUNT);
    return joinFacts(...examples.map(shortenCell)) || undefined;
  }

  const sheetOptions = sheets.map(({ name, rows }, sheetIndex) => ({
    value: sheetIndex,
    label: name,
    hint: t("imports.columns.rowCount", { count: rows.length }),
  }));
  const headerOptions: Option<number>[] = [
    { value: NO_HEADER, label: t("imports.columns.noHeader") },
    ...sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }, rowIndex) => ({
      value: rowIndex,
      label: t("imports.rowNumber", { rowNumber }),
      hint: describeCells(cells),
    })),
  ];
  const columnOptions: Option<number | undefined>[] = [
    { value: undefined, label: t("imports.columns.unmapped") },
    ...listSampleColumns(getSampleRows(sheet, headerRowIndex), headers.length).map(
      ({ columnIndex, values }) => ({
        value: columnIndex,
        label:
          shortenCell(headers[columnIndex] ?? "") ||
          t("imports.columns.column", { letters: getColumnLetters(columnIndex) }),
        hint: describeCells(values),
      }),
    ),
  ];

  return (
    <View style={styles.editor}>
      <FormSection>
        {sheets.length > 1 && (
          <SelectField
            label={t("imports.columns.sheet")}
            options={sheetOptions}
            value={sheets.indexOf(sheet)}
            onChange={(sheetIndex) => onChange(guessSheetLayout(list, sheets[sheetIndex] ?? sheet))}
          />
        )}
        <SelectField
          label={t("imports.columns.headerRow")}
          options={headerOptions}
          value={headerRowIndex}
          onChange={(rowIndex) => onChange(guessSheetLayout(list, sheet, rowIndex))}
        />
      </FormSection>
      <FormSection>
        {list.fields.map((field) => (
          <SelectField
            key={field}
            label={getFieldLabel(field, t)}
            options={columnOptions}
            value={mapping[field]}
            hint={columnOptions.find(({ value }) => value === mapping[field])?.hint}
            error={field === requiredField ? t("imports.columns.choose") : undefined}
            onChange={(columnIndex) =>
              onChange({ ...layout, mapping: assignColumn(mapping, field, columnIndex) })
            }
          />
        ))}
      </FormSection>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: CARD_GAP },
});
