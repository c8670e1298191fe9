import type { Icon } from "iconsax-react-nativejs";
import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import Next from "iconsax-react-nativejs/dist/cjs/Next";
import Play from "iconsax-react-nativejs/dist/cjs/Play";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import Timer1 from "iconsax-react-nativejs/dist/cjs/Timer1";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../../components/Button";
import type { Cue } from "../../domain/cue/cue";
import { getAllowedCueActions } from "../../domain/cue/cueActions";
import type { AgencyEvent } from "../../domain/event/event";
import { useCueCommands } from "../cues/useCueCommands";
import { DelaySheet } from "./DelaySheet";
import { useRunOfShowCommands } from "./useRunOfShowCommands";
import { useSingleTap } from "./useSingleTap";

// Below this window width, divided by the font scale, three labels fit only without icons.
const MIN_WIDTH_FOR_ICONS = 350;

type Props = { event: AgencyEvent; cues: readonly Cue[]; toastOffset?: number };

export function ConsoleControls({ event, cues, toastOffset }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { startCue, finishCue, skipCue } = useCueCommands(event, toastOffset);
  const { confirmCompletion } = useRunOfShowCommands(event.id, toastOffset);
  const [isDelayOpen, setIsDelayOpen] = useState(false);
  const { cueToStart, cueToFinish, cueToSkip, canDelay, canComplete } = getAllowedCueActions(
    event,
    cues,
  );
  const offersCompletion = canComplete && !cueToStart && !cueToFinish;

  const handleMainPress = useSingleTap(() =>
    cueToStart ? startCue(cueToStart) : confirmCompletion(),
  );
  const handleDonePress = useSingleTap(() => cueToFinish && finishCue(cueToFinish));
  const handleSkipPress = useSingleTap(() => cueToSkip && skipCue(cueToSkip));

  function getMainButtonProps(): { label: string; icon?: Icon; isDisabled?: boolean } {
    if (cueToStart) {
      return { label: t("liveConsole.controls.start", { title: cueToStart.title }), icon: Play };
    }
    if (offersCompletion) return { label: t("liveConsole.complete.action"), icon: Flag };
    return { label: t("liveConsole.controls.noNextCue"), isDisabled: true };
  }

  const secondaryButtons = [
    { name: "done", icon: TickCircle, isDisabled: !cueToFinish, onPress: handleDonePress },
    { name: "skip", icon: Next, isDisabled: !cueToSkip, onPress: handleSkipPress },
    { name: "delay", icon: Timer1, isDisabled: !canDelay, onPress: () => setIsDelayOpen(true) },
  ] as const;

  return (
    <View style={styles.controls}>
      <View style={styles.line}>
        {secondaryButtons.map(({ name, icon, ...buttonProps }) => (
          <Button
            key={name}
            {...buttonProps}
            variant="secondary"
            label={t(`liveConsole.controls.${name}`)}
            icon={width / fontScale >= MIN_WIDTH_FOR_ICONS ? icon : undefined}
            style={styles.secondary}
          />
        ))}
      </View>
      {/* One line, so that the controls keep their position from cue to cue. */}
      <Button {...getMainButtonProps()} numberOfLines={1} onPress={handleMainPress} />
      {isDelayOpen && (
        <DelaySheet
          event={event}
          cues={cues}
          toastOffset={toastOffset}
          onClose={() => setIsDelayOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  line: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  secondary: { flexGrow: 1, minWidth: "24%", minHeight: 48, paddingHorizontal: 6 },
});
