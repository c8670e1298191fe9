import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { z } from "zod";
import { DateTimeField } from "../../components/form/DateTimeField";
import { TextField } from "../../components/form/TextField";
import { FormSheetBody } from "../../components/sheet/FormSheetBody";
import { copyEvent, suggestCopyDate } from "../../domain/event/copyEvent";
import type { AgencyEvent } from "../../domain/event/event";
import { nameSchema } from "../../domain/fieldSchemas";
import { useCommit } from "../../hooks/useCommit";
import { useForm } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useAppStore } from "../../redux/hooks";
import { selectEventRecords } from "../../redux/selectors/eventSelectors";
import { addEventCopy } from "../../redux/slices/eventsSlice";

const copySchema = z.object({ name: nameSchema, startDate: z.iso.date() });

type Props = { event: AgencyEvent; onClose: () => void };

/** Asks for the name and date of the copy, then opens it. */
export function DuplicateEventSheet(props: Props): ReactNode {
  return (
    <Portal>
      <DuplicateEventForm {...props} />
    </Portal>
  );
}

function DuplicateEventForm({ event, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const navigation = useNavigation();
  const store = useAppStore();
  const commit = useCommit();
  const [copyId] = useState(createId);
  const [startDate] = useState(() => suggestCopyDate(event, clock.getNow()));

  const form = useForm({
    initialValues: { name: event.name, startDate },
    toInput: (values) => values,
    schema: copySchema,
    async onSubmit(fields) {
      const records = selectEventRecords(store.getState().workspace, event.id);
      const options = { ...fields, id: copyId, now: clock.getNow(), createId };
      return (await commit(addEventCopy(copyEvent(event, records, options)))) !== null;
    },
    onSaved() {
      onClose();
      navigation.dispatch(StackActions.push("EventDetail", { eventId: copyId }));
    },
  });

  return (
    <FormSheetBody
      form={form}
      title={t("events.duplication.title")}
      subtitle={t("events.duplication.subtitle")}
      submitLabel={t("events.duplication.submit")}
      onClose={onClose}
    >
      <TextField {...form.getFieldProps("name")} label={t("events.editor.name")} />
      <DateTimeField {...form.getFieldProps("startDate")} label={t("events.editor.starts")} />
    </FormSheetBody>
  );
}
