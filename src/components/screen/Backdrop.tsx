import { useId, type ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { useAppTheme } from "../../theme/appTheme";

/** Positions as fractions of the screen, x from the start side. */
const GLOWS = [
  { x: 0.88, y: 0.04, radius: 0.62, strength: 1 },
  { x: 0.14, y: 0.84, radius: 0.66, strength: 0.55 },
];

export function Backdrop(): ReactNode {
  const { glow } = useAppTheme().palette;
  const idPrefix = useId().replace(/\W/g, "");
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ x, y, radius, strength }, index) => (
            <RadialGradient
              key={index}
              id={`${idPrefix}${index}`}
              cx={I18nManager.isRTL ? 1 - x : x}
              cy={y}
              r={radius}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity * strength} />
              <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map((_, index) => (
          <Rect key={index} width={1} height={1} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});
