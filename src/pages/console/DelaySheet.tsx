import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import Lock from "iconsax-react-nativejs/dist/cjs/Lock";
import Moon from "iconsax-react-nativejs/dist/cjs/Moon";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Sheet } from "../../components/sheet/Sheet";
import { SheetRow } from "../../components/sheet/SheetRow";
import { Touchable } from "../../components/Touchable";
import type { Cue } from "../../domain/cue/cue";
import { findCueAfterLongGap, planDelay } from "../../domain/cue/cueDelay";
import type { AgencyEvent } from "../../domain/event/event";
import { addMinutes } from "../../domain/time/zonedTime";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { formatDuration } from "../../i18n/formatDuration";
import { useFormatters } from "../../i18n/LanguageProvider";
import { delayCues, setCueFixed } from "../../redux/slices/cuesSlice";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS } from "../../theme/layout";
import { CustomDelayForm } from "./CustomDelayForm";
import { useSingleTap } from "./useSingleTap";

const PRESET_DELAYS_MIN = [-5, 5, 15];

type Props = {
  event: AgencyEvent;
  cues: readonly Cue[];
  toastOffset?: number;
  onClose: () => void;
};

export function DelaySheet({ event, cues, toastOffset, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDateTime, formatTime } = useFormatters();
  const commit = useCommit();
  const [isCustom, setIsCustom] = useState(false);
  const { id: eventId, timeZone } = event;
  const { movableCues, fixedCue } = planDelay(cues);
  const [firstCue] = movableCues;
  const cueAfterGap = findCueAfterLongGap(cues);
  const summary = t("liveConsole.delay.moves", { count: movableCues.length });

  async function commitDelay(delayMin: number): Promise<boolean> {
    const undoMessage = t(`liveConsole.delay.${delayMin > 0 ? "movedLater" : "movedEarlier"}`, {
      duration: formatDuration(Math.abs(delayMin), t),
    });
    const action = delayCues({ eventId, delayMin, now: clock.getNow() });
    return (await commit(action, { undoMessage, toastOffset })) !== null;
  }

  function commitFixed(cue: Cue, isFixed: boolean): void {
    void commit(setCueFixed({ eventId, cueId: cue.id, isFixed, now: clock.getNow() }));
  }

  if (isCustom) {
    return (
      <Portal>
        <CustomDelayForm subtitle={summary} onSubmit={commitDelay} onClose={onClose} />
      </Portal>
    );
  }

  return (
    <Sheet title={t("liveConsole.delay.title")} subtitle={firstCue && summary} onClose={onClose}>
      {fixedCue && !firstCue && (
        <Banner
          icon={Lock}
          message={t("liveConsole.delay.blocked", { title: fixedCue.title })}
          actions={[
            { label: t("liveConsole.delay.unfix"), onPress: () => commitFixed(fixedCue, false) },
          ]}
        />
      )}
      {fixedCue && firstCue && (
        <Banner
          icon={Lock}
          tone="neutral"
          message={t("liveConsole.delay.stopsAt", {
            title: fixedCue.title,
            time: formatTime(fixedCue.plannedAt, timeZone),
          })}
        />
      )}
      {cueAfterGap && (
        <Banner
          icon={Moon}
          message={t("liveConsole.delay.longGap", {
            title: cueAfterGap.title,
            time: formatDateTime(cueAfterGap.plannedAt, timeZone),
          })}
          actions={[{ label: t("cues.editor.fix"), onPress: () => commitFixed(cueAfterGap, true) }]}
        />
      )}
      {firstCue && (
        <>
          <View style={styles.presets}>
            {PRESET_DELAYS_MIN.map((delayMin) => (
              <DelayPreset
                key={delayMin}
                delayMin={delayMin}
                nextTime={formatTime(addMinutes(firstCue.plannedAt, delayMin), timeZone)}
                onPress={() => {
                  onClose();
                  void commitDelay(delayMin);
                }}
              />
            ))}
          </View>
          <SheetRow
            icon={Edit2}
            label={t("liveConsole.delay.custom")}
            onPress={() => setIsCustom(true)}
          />
        </>
      )}
    </Sheet>
  );
}

type DelayPresetProps = { delayMin: number; nextTime: string; onPress: () => void };

function DelayPreset({ delayMin, nextTime, onPress }: DelayPresetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const handlePress = useSingleTap(onPress);
  const isLater = delayMin > 0;
  const amount = (isLater ? "+" : "−") + formatDuration(Math.abs(delayMin), t);
  const preview = t("liveConsole.delay.preview", { time: nextTime });
  const tone = isLater ? "accent" : undefined;
  return (
    <Touchable
      label={`${amount}, ${preview}`}
      onPress={handlePress}
      style={[styles.preset, isLater && styles.later]}
    >
      <AppText variant="heading" tone={tone} isCentered maxFontSizeMultiplier={1.3}>
        {amount}
      </AppText>
      <AppText variant="caption" tone={tone} isCentered maxFontSizeMultiplier={1.5}>
        {preview}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  presets: { flexDirection: "row", gap: 8 },
  preset: {
    flex: 1,
    minHeight: 84,
    padding: 4,
    borderRadius: CARD_RADIUS,
    justifyContent: "center",
    gap: 2,
    backgroundColor: palette.field,
  },
  later: { backgroundColor: palette.tones.accent.container },
}));
