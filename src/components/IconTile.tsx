import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../theme/appTheme";
import type { Tone } from "../theme/palette";
import { AppIcon } from "./AppIcon";

type Props = { icon: Icon; tone?: Tone; size?: number; isBold?: boolean };

export function IconTile({ icon, tone = "accent", size = 38, isBold }: Props): ReactNode {
  const { palette } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.31) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: palette.tones[tone].container }]}>
      <AppIcon icon={icon} tone={tone} size={Math.round(size * 0.52)} isBold={isBold} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
