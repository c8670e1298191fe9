import ArrowLeft2 from "iconsax-react-nativejs/dist/cjs/ArrowLeft2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/layout";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

type Props = {
  title: string;
  /** Something live, such as "3 tasks due". */
  subtitle?: ReactNode;
  badge?: ReactNode;
  /** Makes this the header of a pushed screen: a back button and a smaller title. */
  onBack?: () => void;
  /** IconButtons. */
  children?: ReactNode;
};

export function ScreenHeader({ title, subtitle, badge, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ArrowLeft2} label={t("common.back")} onPress={onBack} isDirectional />
      )}
      <View style={[styles.text, onBack ? styles.afterBack : styles.alone]}>
        <View style={styles.titleLine}>
          <AppText
            variant={onBack ? "title" : "screenTitle"}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // An IconButton's touch target is 2 wider on each side than its circle.
  header: {
    paddingHorizontal: GUTTER - 2,
    paddingTop: 10,
    paddingBottom: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  text: { flex: 1 },
  afterBack: { marginStart: 6 },
  alone: { marginStart: 2 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
});
