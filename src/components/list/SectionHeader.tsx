import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme/layout";
import { AppText } from "../AppText";
import { TextButton } from "../TextButton";

export type SectionHeaderProps = {
  title: string;
  /** A count or a subtotal, at the end of the line. */
  detail?: string;
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export function SectionHeader({ title, detail, leading, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <AppText variant="label" tone="neutral" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" tone="neutral">
          {detail}
        </AppText>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: 8,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
});
