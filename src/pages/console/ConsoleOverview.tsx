import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import type { Cue } from "../../domain/cue/cue";
import { canRunCues, findCurrentCue } from "../../domain/cue/cueActions";
import type { AgencyEvent } from "../../domain/event/event";
import { CARD_GAP } from "../../theme/layout";
import { NoCues } from "../cues/NoCues";
import { ConsoleTiles } from "./ConsoleTiles";
import { CurrentCueCard } from "./CurrentCueCard";
import { RehearsalBanner } from "./RehearsalBanner";

type Props = {
  event: AgencyEvent;
  cues: readonly Cue[];
  offsetMin?: number;
  isRehearsal: boolean;
  toastOffset?: number;
};

/** The header of the cue list: the current cue or an empty state, and the counters. */
export function ConsoleOverview({ event, cues, toastOffset, ...timing }: Props): ReactNode {
  const { t } = useTranslation();

  function renderCurrentState(): ReactNode {
    if (!canRunCues(event)) {
      return <Banner icon={InfoCircle} tone="neutral" message={t("liveConsole.closed")} />;
    }
    if (cues.length === 0) return <NoCues eventId={event.id} />;
    const cue = findCurrentCue(cues);
    if (cue === undefined) {
      return (
        <Banner
          icon={Flag}
          tone="success"
          title={t("liveConsole.finishedTitle")}
          message={t("liveConsole.finishedHint")}
        />
      );
    }
    return (
      <CurrentCueCard
        {...timing}
        event={event}
        cue={cue}
        cueIndex={cues.indexOf(cue)}
        cueCount={cues.length}
      />
    );
  }

  return (
    <View style={styles.overview}>
      <RehearsalBanner event={event} cues={cues} toastOffset={toastOffset} />
      {renderCurrentState()}
      <ConsoleTiles event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: 2, gap: CARD_GAP },
});
