import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";

/** A titled block of a ScrollBody. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch height already includes most of the gap between blocks.
  section: { marginTop: -8 },
});
