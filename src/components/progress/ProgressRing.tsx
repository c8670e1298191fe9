import range from "lodash/range";
import type { ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { useAppTheme } from "../../theme/appTheme";
import { AppText } from "../AppText";
import { getProgressProps } from "./getProgressProps";
import { useAnimatedRatio } from "./useAnimatedRatio";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 100;
const CENTER = SIZE / 2;
const RADIUS = 36;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TICK_COUNT = 48;

const TICK_PATHS = range(TICK_COUNT).map((index) => {
  const angle = (index / TICK_COUNT) * 2 * Math.PI;
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  return `M${CENTER + x * 45} ${CENTER + y * 45}l${x * 4} ${y * 4}`;
});

type Props = { ratio: number; label: string; title: string; caption?: string; color?: string };

export function ProgressRing({ ratio, label, title, caption, color }: Props): ReactNode {
  const { palette } = useAppTheme();
  const fillColor = color ?? palette.accent;
  const filledTickCount = Math.round(ratio * TICK_COUNT);
  const animatedRatio = useAnimatedRatio(ratio);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedRatio.get()),
  }));
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: 9, fill: "none" };

  return (
    <View {...getProgressProps(ratio, label)} style={styles.ring}>
      <View
        style={[
          StyleSheet.absoluteFill,
          I18nManager.isRTL ? styles.counterclockwise : styles.clockwise,
        ]}
      >
        <Svg width={SIZE} height={SIZE} strokeLinecap="round">
          <Path d={TICK_PATHS.join("")} stroke={palette.divider} strokeWidth={1.6} />
          <Circle {...circle} stroke={palette.divider} />
          {ratio > 0 && (
            <>
              <Path
                d={TICK_PATHS.slice(0, filledTickCount).join("")}
                stroke={fillColor}
                strokeWidth={1.6}
              />
              <AnimatedCircle
                {...circle}
                stroke={fillColor}
                strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
                animatedProps={arcProps}
              />
            </>
          )}
        </Svg>
      </View>
      <AppText variant="heading" allowFontScaling={false} style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  clockwise: { transform: [{ rotate: "-90deg" }] },
  counterclockwise: { transform: [{ scaleX: -1 }, { rotate: "-90deg" }] },
  title: { lineHeight: 22 },
  caption: { maxWidth: 60, fontSize: 10.5, lineHeight: 15 },
});
