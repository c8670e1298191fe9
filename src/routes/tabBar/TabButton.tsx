import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import Home2 from "iconsax-react-nativejs/dist/cjs/Home2";
import Profile2User from "iconsax-react-nativejs/dist/cjs/Profile2User";
import Setting2 from "iconsax-react-nativejs/dist/cjs/Setting2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { useAppTheme } from "../../theme/appTheme";
import type { MainTabParams } from "../routeParams";

const TAB_ICONS = {
  Dashboard: Home2,
  Events: Calendar,
  Contacts: Profile2User,
  Settings: Setting2,
};

type Props = {
  routeName: string;
  isSelected: boolean;
  hasLabel?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function TabButton({
  routeName,
  isSelected,
  hasLabel = true,
  onPress,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { tabBar } = useAppTheme().palette;
  const name = routeName as keyof MainTabParams;
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? tabBar.selectedText : tabBar.text;
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <AppIcon icon={TAB_ICONS[name]} size={22} color={color} isBold={isSelected} />
      {hasLabel && (
        <AppText
          variant={isSelected ? "badge" : "caption"}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: "center", justifyContent: "center", gap: 1 },
  label: { fontSize: 10.5 },
});
