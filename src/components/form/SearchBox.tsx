import CloseCircle from "iconsax-react-nativejs/dist/cjs/CloseCircle";
import SearchNormal1 from "iconsax-react-nativejs/dist/cjs/SearchNormal1";
import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "../../theme/layout";
import { AppIcon } from "../AppIcon";
import { IsInSheetContext } from "../sheet/IsInSheetContext";
import { Touchable } from "../Touchable";
import { BareInput, type BareInputProps } from "./BareInput";

type Props = Pick<BareInputProps, "label" | "ref" | "onSubmitEditing" | "submitBehavior"> & {
  value: string;
  onChange: (query: string) => void;
};

export function SearchBox({ value, onChange, ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInSheet = use(IsInSheetContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isInSheet && styles.inSheet, isFocused && styles.focused]}>
      <AppIcon icon={SearchNormal1} size={18} tone="neutral" />
      <BareInput
        {...inputProps}
        role="searchbox"
        placeholder={inputProps.label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <Touchable
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
          style={styles.clear}
        >
          <AppIcon icon={CloseCircle} tone="neutral" isBold />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    minHeight: 46,
    paddingStart: 13,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  inSheet: { borderColor: palette.field, backgroundColor: palette.field },
  focused: { borderColor: palette.accent },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginVertical: -1,
    alignItems: "center",
    justifyContent: "center",
  },
}));
