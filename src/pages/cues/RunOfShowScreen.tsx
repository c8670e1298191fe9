import { useNavigation } from "@react-navigation/native";
import Import from "iconsax-react-nativejs/dist/cjs/Import";
import Printer from "iconsax-react-nativejs/dist/cjs/Printer";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { AddButton } from "../../components/screen/AddButton";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import type { Cue } from "../../domain/cue/cue";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { CueMenuSheet } from "./CueMenuSheet";
import { NoCues } from "./NoCues";
import { ReorderableCueList } from "./ReorderableCueList";
import { useSortedCues } from "./useSortedCues";

export function RunOfShowScreen({ route }: StackScreenProps<"RunOfShow">): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinFacts } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const event = useRecord("events", eventId);
  const cues = useSortedCues(eventId);
  const [menuCue, setMenuCue] = useState<Cue>();
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;

  const hasCues = cues.length > 0;
  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader
          title={t("cues.title")}
          subtitle={joinFacts(
            event.name,
            hasCues && t("cues.count", { count: cues.length }),
            getZoneLabel(event.startAt, event.timeZone),
          )}
          onBack={() => navigation.goBack()}
        >
          {hasCues && (
            <>
              <IconButton
                icon={Import}
                label={t("cues.import")}
                onPress={() => navigation.navigate("Import", { eventId, kind: "cues" })}
              />
              <IconButton
                icon={Printer}
                label={t("cues.print")}
                onPress={() => navigation.navigate("Print", { eventId, report: "runOfShow" })}
              />
            </>
          )}
        </ScreenHeader>
        {hasCues ? (
          <>
            <ReorderableCueList event={event} cues={cues} onOpenMenu={setMenuCue} />
            <AddButton
              label={t("cues.add")}
              onPress={() => navigation.navigate("CueEditor", { eventId })}
            />
          </>
        ) : (
          <ScrollBody>
            <NoCues eventId={eventId} />
          </ScrollBody>
        )}
      </FormColumn>
      {menuCue && (
        <CueMenuSheet event={event} cue={menuCue} onClose={() => setMenuCue(undefined)} />
      )}
    </Screen>
  );
}
