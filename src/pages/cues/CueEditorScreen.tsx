import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeleteButton } from "../../components/DeleteButton";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import type { Cue } from "../../domain/cue/cue";
import type { AgencyEvent } from "../../domain/event/event";
import { useCloseScreen, useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { useEditorToastOffset } from "../console/useEditorToastOffset";
import { CueTimingFields } from "./CueTimingFields";
import { useCueCommands } from "./useCueCommands";
import { useCueForm } from "./useCueForm";
import { useSortedCues } from "./useSortedCues";

export function CueEditorScreen({ route }: StackScreenProps<"CueEditor">): ReactNode {
  const { eventId, cueId } = route.params;
  const event = useRecord("events", eventId);
  const cue = useRecord("cues", cueId, eventId);
  const isMissing = event === undefined || (cueId !== undefined && cue === undefined);
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <CueEditor event={event} cue={cue} />;
}

function CueEditor({ event, cue }: { event: AgencyEvent; cue?: Cue }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { deleteCue } = useCueCommands(event, useEditorToastOffset());
  const cues = useSortedCues(event.id);
  const form = useCueForm({ event, cues, cue, onSaved: closeScreen });
  return (
    <FormScreen
      form={form}
      title={cue ? t("cues.editor.edit") : t("cues.editor.new")}
      subtitle={event.name}
      submitLabel={t("cues.editor.save")}
      headerActions={
        cue && <DeleteButton label={t("cues.editor.delete")} onPress={() => deleteCue(cue)} />
      }
    >
      <FormSection>
        <TextField
          {...form.getFieldProps("title")}
          label={t("cues.editor.title")}
          placeholder={t("cues.editor.titlePlaceholder")}
          autoFocus={!cue}
        />
      </FormSection>
      <CueTimingFields
        form={form}
        event={event}
        otherCues={cues.filter((other) => other !== cue)}
      />
      <FormSection title={t("cues.editor.details")}>
        <TextField {...form.getFieldProps("owner")} kind="name" label={t("cues.editor.owner")} />
        <TextField {...form.getFieldProps("location")} label={t("cues.editor.location")} />
        <TextField {...form.getFieldProps("notes")} kind="notes" label={t("common.notes")} />
      </FormSection>
    </FormScreen>
  );
}
