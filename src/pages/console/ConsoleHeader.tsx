import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Call from "iconsax-react-nativejs/dist/cjs/Call";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import More from "iconsax-react-nativejs/dist/cjs/More";
import RotateLeft from "iconsax-react-nativejs/dist/cjs/RotateLeft";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import type { Cue } from "../../domain/cue/cue";
import { getAllowedCueActions } from "../../domain/cue/cueActions";
import type { AgencyEvent } from "../../domain/event/event";
import { useNow } from "../../hooks/useNow";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { SupplierSheet } from "./SupplierSheet";
import { useRunOfShowCommands } from "./useRunOfShowCommands";

const EM_SPACE = "\u2003";

type Props = { event: AgencyEvent; cues: readonly Cue[]; toastOffset?: number };

export function ConsoleHeader({ event, cues, toastOffset }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, joinFacts } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const now = useNow();
  const { id: eventId, timeZone } = event;
  const { confirmReset, confirmCompletion } = useRunOfShowCommands(eventId, toastOffset);
  const { canReset, canComplete } = getAllowedCueActions(event, cues);
  const [openSheet, setOpenSheet] = useState<"suppliers" | "menu">();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <>
      <ScreenHeader
        title={event.name}
        subtitle={
          <>
            {joinFacts(formatTime(now, timeZone), getZoneLabel(now, timeZone))}
            {EM_SPACE}
            <AppText
              variant="label"
              tone={event.status === "live" ? "success" : "neutral"}
              maxFontSizeMultiplier={1.3}
            >
              {t(`events.status.${event.status}`)}
            </AppText>
          </>
        }
        onBack={() => navigation.goBack()}
      >
        <IconButton
          icon={Call}
          label={t("liveConsole.callSupplier")}
          onPress={() => setOpenSheet("suppliers")}
        />
        <IconButton icon={More} label={t("common.more")} onPress={() => setOpenSheet("menu")} />
      </ScreenHeader>
      {openSheet === "suppliers" && <SupplierSheet event={event} onClose={closeSheet} />}
      {openSheet === "menu" && (
        <MenuSheet
          title={event.name}
          onClose={closeSheet}
          items={[
            {
              label: t("cues.add"),
              icon: Add,
              onPress: () => navigation.navigate("CueEditor", { eventId }),
            },
            {
              label: t("liveConsole.editRunOfShow"),
              icon: Edit2,
              onPress: () => navigation.navigate("RunOfShow", { eventId }),
            },
            canComplete && {
              label: t("liveConsole.complete.action"),
              icon: Flag,
              onPress: confirmCompletion,
            },
            canReset && {
              label: t("liveConsole.reset.action"),
              icon: RotateLeft,
              isDestructive: true,
              onPress: confirmReset,
            },
          ]}
        />
      )}
    </>
  );
}
