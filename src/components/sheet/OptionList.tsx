import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { Icon } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createSearchFilter } from "../../domain/text/search";
import { GUTTER } from "../../theme/layout";
import { NoResults } from "../EmptyState";
import { SearchBox } from "../form/SearchBox";
import { useFloatingBarBottom } from "../screen/useBottomClearance";
import { SheetBody } from "./Sheet";
import { SheetFrame, SheetTitle } from "./SheetFrame";
import { SheetRow } from "./SheetRow";

export type Option<Value> = { value: Value; label: string; hint?: string; icon?: Icon };

const MAX_UNSEARCHED_OPTIONS = 8;

const filterOptions = createSearchFilter((option: Option<unknown>) => [option.label, option.hint]);

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  role: "radio" | "checkbox";
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  /** Buttons after the options. They stay in view below a long list. */
  footer?: ReactNode;
  onClose: () => void;
};

/** The sheet of OptionSheet and MultiOptionSheet. A long list gets a search box and is virtualized. */
export function OptionList<Value>({
  title,
  options,
  role,
  selectedValues,
  onSelect,
  footer,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useFloatingBarBottom();
  const [query, setQuery] = useState("");

  function renderOption({ value, label, hint, icon }: Option<Value>): ReactNode {
    return (
      <SheetRow
        role={role}
        label={label}
        hint={hint}
        icon={icon}
        isSelected={selectedValues.includes(value)}
        onPress={() => onSelect(value)}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <SheetBody title={title} onClose={onClose}>
        {options.map((option) => (
          <View key={String(option.value)}>{renderOption(option)}</View>
        ))}
        {footer}
      </SheetBody>
    );
  }

  return (
    <SheetFrame title={title} isTall onClose={onClose}>
      <View style={styles.block}>
        <SheetTitle title={title} />
        <SearchBox label={t("common.search")} value={query} onChange={setQuery} />
      </View>
      <BottomSheetFlatList
        data={filterOptions(options, query) as Option<Value>[]}
        keyExtractor={(option: Option<Value>) => String(option.value)}
        renderItem={({ item }: { item: Option<Value> }) => <>{renderOption(item)}</>}
        ListEmptyComponent={<NoResults />}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={[styles.block, { paddingBottom }]}
      />
      {!!footer && <View style={[styles.block, styles.footer, { paddingBottom }]}>{footer}</View>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
  footer: { paddingTop: 8 },
});
