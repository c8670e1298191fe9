import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { SwitchField } from "../../components/form/SwitchField";
import { TextField } from "../../components/form/TextField";
import { guestDetailsSchema, type Guest, type GuestDetails } from "../../domain/guest/guest";
import { useCloseScreen, useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useForm } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useRecord } from "../../redux/hooks";
import { updateGuest } from "../../redux/slices/guestsSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { GroupField } from "./GroupField";
import { useAddGuest } from "./useAddGuest";

export function GuestEditorScreen({ route }: StackScreenProps<"GuestEditor">): ReactNode {
  const { t } = useTranslation();
  const { eventId, guestId } = route.params;
  const event = useRecord("events", eventId);
  const guest = useRecord("guests", guestId, eventId);
  const closeScreen = useCloseScreen();
  const [addsAnother, setAddsAnother] = useState(false);
  const [nextForm, setNextForm] = useState({ key: 0, group: "" });
  const isMissing = event === undefined || (guestId !== undefined && guest === undefined);
  useCloseWhenMissing(isMissing);
  if (isMissing) return null;

  function startNextForm({ group = "" }: GuestDetails): void {
    setNextForm({ key: nextForm.key + 1, group });
  }

  return (
    <GuestEditor
      key={nextForm.key}
      eventId={eventId}
      guest={guest}
      initialGroup={guest?.group ?? nextForm.group}
      onSaved={addsAnother ? startNextForm : closeScreen}
    >
      {guest === undefined && (
        <SwitchField
          label={t("guests.editor.addAnother")}
          value={addsAnother}
          onChange={setAddsAnother}
        />
      )}
    </GuestEditor>
  );
}

type Props = {
  eventId: string;
  guest?: Guest;
  initialGroup: string;
  onSaved: (details: GuestDetails) => void;
  /** Shown below the group. */
  children: ReactNode;
};

function GuestEditor({ eventId, guest, initialGroup, onSaved, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commit = useCommit();
  const addListedGuest = useAddGuest({ eventId, walkIn: false });

  async function saveGuest(details: GuestDetails): Promise<boolean> {
    if (guest === undefined) return addListedGuest(details);
    const action = updateGuest({ eventId, guestId: guest.id, details, now: clock.getNow() });
    return (await commit(action)) !== null;
  }

  const form = useForm({
    initialValues: {
      name: guest?.name ?? "",
      group: initialGroup,
      company: guest?.company ?? "",
      email: guest?.email ?? "",
      ticketCode: guest?.ticketCode ?? "",
      notes: guest?.notes ?? "",
    },
    toInput: (values) => values,
    schema: guestDetailsSchema,
    onSubmit: saveGuest,
    onSaved,
  });

  return (
    <FormScreen
      form={form}
      title={t(guest ? "guests.editor.edit" : "guests.editor.new")}
      subtitle={t("guests.editor.subtitle")}
      submitLabel={t("guests.editor.save")}
    >
      <FormSection>
        <TextField
          {...form.getFieldProps("name")}
          kind="name"
          label={t("guests.editor.name")}
          autoFocus={!guest}
        />
        <GroupField {...form.getFieldProps("group")} eventId={eventId} />
        {children}
      </FormSection>
      <FormSection>
        <TextField
          {...form.getFieldProps("company")}
          kind="name"
          label={t("guests.editor.company")}
        />
        <TextField {...form.getFieldProps("email")} kind="email" label={t("guests.editor.email")} />
        <TextField
          {...form.getFieldProps("ticketCode")}
          kind="code"
          label={t("guests.editor.ticketCode")}
          hint={t("guests.editor.ticketHint")}
        />
        <TextField
          {...form.getFieldProps("notes")}
          kind="notes"
          label={t("common.notes")}
          placeholder={t("guests.editor.notesPlaceholder")}
        />
      </FormSection>
    </FormScreen>
  );
}
