import More from "iconsax-react-nativejs/dist/cjs/More";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../IconButton";

/** Opens the menu of the row that is called `name`. */
export function RowMenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.upright}>
      <IconButton
        icon={More}
        fill="none"
        tone="neutral"
        label={t("common.moreFor", { name })}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Lying flat, the three rings read as the Arabic digits ٥٥٥ beside a count.
  upright: { transform: [{ rotate: "90deg" }] },
});
