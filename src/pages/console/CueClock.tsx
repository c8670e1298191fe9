import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/progress/ProgressBar";
import { computeCountdown, formatCountdown } from "../../domain/cue/countdown";
import type { Cue } from "../../domain/cue/cue";
import { addMinutes, MS_PER_SECOND } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppTheme } from "../../theme/appTheme";
import type { Tone } from "../../theme/palette";

const LEVEL_TONES = { normal: undefined, warning: "warning", critical: "danger" } as const;

type Props = { cue: Cue; timeZone: string };

/** The only part of the console that re-renders every second. */
export function CueCountdown({ cue, timeZone }: Props): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatTime, keepLeftToRight, localizeDigits } = useFormatters();
  const { remainingSec, level, ratio } = computeCountdown(cue, useNow(MS_PER_SECOND));
  const tone = LEVEL_TONES[level];

  function getCaption(): string {
    const isOverdue = remainingSec < 0;
    if (cue.startedAt === undefined) {
      const time = formatTime(cue.plannedAt, timeZone);
      return t(`liveConsole.clock.${isOverdue ? "late" : "untilStart"}`, { time });
    }
    const time = formatTime(addMinutes(cue.startedAt, cue.durationMin), timeZone);
    return t(`liveConsole.clock.${isOverdue ? "over" : "left"}`, { time });
  }

  return (
    <>
      <ClockFace
        figure={keepLeftToRight(localizeDigits(formatCountdown(remainingSec)))}
        caption={getCaption()}
        tone={tone}
      />
      {cue.status === "running" && (
        <ProgressBar
          ratio={ratio}
          label={t("liveConsole.clock.progress")}
          color={tone && palette.tones[tone].text}
        />
      )}
    </>
  );
}

/** Replaces the countdown of a pending cue outside the event day. */
export function CuePlannedTime({ cue, timeZone }: Props): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  return (
    <ClockFace
      figure={formatTime(cue.plannedAt, timeZone)}
      caption={formatDate(cue.plannedAt, timeZone, "long")}
    />
  );
}

type ClockFaceProps = { figure: string; caption: string; tone?: Tone };

function ClockFace({ figure, caption, tone }: ClockFaceProps): ReactNode {
  return (
    <View accessible role="timer" aria-label={`${figure} ${caption}`} style={styles.face}>
      <AppText variant="countdown" tone={tone} isTabular maxFontSizeMultiplier={1.1}>
        {figure}
      </AppText>
      <AppText variant="secondary" tone={tone} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  caption: { flexShrink: 1, paddingBottom: 6 },
});
