import { useNavigation } from "@react-navigation/native";
import type { Icon } from "iconsax-react-nativejs";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import Import from "iconsax-react-nativejs/dist/cjs/Import";
import Mobile from "iconsax-react-nativejs/dist/cjs/Mobile";
import People from "iconsax-react-nativejs/dist/cjs/People";
import Printer from "iconsax-react-nativejs/dist/cjs/Printer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { useWorkspace } from "../../redux/hooks";
import { selectUnresolvedIncidentCount } from "../../redux/selectors/cueSelectors";
import { selectHasGuests } from "../../redux/selectors/guestSelectors";
import type { EventTabProps } from "../../routes/routeParams";
import type { Tone } from "../../theme/palette";
import { useAttendanceText } from "../checkIn/useAttendanceText";
import { RehearsalBanner } from "../console/RehearsalBanner";
import { useSortedCues } from "../cues/useSortedCues";
import { OpenConsoleButton } from "../events/OpenConsoleButton";
import { RunOfShowSummary } from "./RunOfShowSummary";

export function DayJTab({ event }: EventTabProps): ReactNode {
  const eventId = event.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cues = useSortedCues(eventId);
  return (
    <>
      <ScrollBody>
        <RehearsalBanner event={event} cues={cues} />
        <RunOfShowSummary event={event} cues={cues} />
        <Section title={t("cues.dayJ.onSite")}>
          <RowGroup>
            <GuestsRow event={event} />
            <LinkRow
              icon={Import}
              title={t("cues.dayJ.importGuests")}
              subtitle={t("cues.dayJ.importGuestsHint")}
              onPress={() => navigation.navigate("Import", { eventId, kind: "guests" })}
            />
            <IncidentsRow event={event} />
          </RowGroup>
        </Section>
        <Section title={t("cues.dayJ.team")}>
          <RowGroup>
            <LinkRow
              icon={Printer}
              title={t("cues.print")}
              subtitle={t("cues.dayJ.printHint")}
              onPress={() => navigation.navigate("Print", { eventId, report: "runOfShow" })}
            />
            <LinkRow
              icon={Printer}
              title={t("cues.dayJ.printGuests")}
              subtitle={t("cues.dayJ.printGuestsHint")}
              onPress={() => navigation.navigate("Print", { eventId, report: "guestList" })}
            />
            <LinkRow
              icon={Mobile}
              title={t("cues.dayJ.share")}
              subtitle={t("cues.dayJ.shareHint")}
              onPress={() => navigation.navigate("ShareEvent", { eventId })}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
      <ScreenFooter>
        <OpenConsoleButton eventId={eventId} />
      </ScreenFooter>
    </>
  );
}

/** Subscribes on its own, so that a check-in re-renders only this row. */
function GuestsRow({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summary } = useAttendanceText(event);
  const hasGuests = useWorkspace((workspace) => selectHasGuests(workspace, event.id));
  return (
    <LinkRow
      icon={People}
      tone="success"
      title={t("cues.dayJ.guests")}
      subtitle={hasGuests ? summary : t("guests.empty.title")}
      onPress={() => navigation.navigate("CheckIn", { eventId: event.id })}
    />
  );
}

function IncidentsRow({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useWorkspace((workspace) => selectUnresolvedIncidentCount(workspace, event.id));
  return (
    <LinkRow
      icon={Danger}
      tone={count > 0 ? "danger" : "neutral"}
      title={t("liveConsole.incidents")}
      subtitle={t("liveConsole.openIncidents", { count })}
      onPress={() => navigation.navigate("Incidents", { eventId: event.id })}
    />
  );
}

type LinkRowProps = {
  icon: Icon;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
};

function LinkRow({ icon, tone, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Row {...rowProps} leading={<IconTile icon={icon} tone={tone} />} trailing={<Chevron />} />
  );
}
