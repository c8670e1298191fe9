import type { Icon } from "iconsax-react-nativejs";
import SearchNormal1 from "iconsax-react-nativejs/dist/cjs/SearchNormal1";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/palette";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

type Props = {
  icon: Icon;
  tone?: Tone;
  title: string;
  hint: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="neutral" isCentered>
        {hint}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function NoResults({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchNormal1} title={t("common.noResults")} hint={t("common.noResultsHint")}>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    paddingHorizontal: 16,
    paddingVertical: 40,
    gap: 6,
  },
  title: { marginTop: 10 },
  actions: { alignSelf: "stretch", marginTop: 14, gap: 10 },
});
