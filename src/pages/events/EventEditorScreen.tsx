import { useNavigation } from "@react-navigation/native";
import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CurrencyField } from "../../components/form/CurrencyField";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { SelectField } from "../../components/form/SelectField";
import { TextField } from "../../components/form/TextField";
import type { AgencyEvent } from "../../domain/event/event";
import { moveEndWithStart } from "../../domain/event/scheduleChange";
import { useCloseScreen, useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { ClientField, SuppliersField } from "./ContactFields";
import { TimeZoneField } from "./TimeZoneField";
import { useEventForm } from "./useEventForm";

type ScreenProps = StackScreenProps<"EventEditor">;

export function EventEditorScreen({ route }: ScreenProps): ReactNode {
  const { eventId, clientId } = route.params;
  const event = useRecord("events", eventId);
  const isMissing = eventId !== undefined && event === undefined;
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <EventEditor event={event} clientId={clientId} />;
}

function EventEditor({ event, clientId }: { event?: AgencyEvent; clientId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps["navigation"]>();
  const closeScreen = useCloseScreen();
  const { form, statuses } = useEventForm({
    event,
    clientId,
    onSaved: ({ id }) =>
      event ? closeScreen() : navigation.replace("EventDetail", { eventId: id }),
  });
  const { getFieldProps } = form;

  return (
    <FormScreen
      form={form}
      title={event ? t("events.edit") : t("events.new")}
      subtitle={t("events.editor.subtitle")}
      submitLabel={t("events.editor.save")}
    >
      <FormSection title={t("events.editor.eventSection")}>
        <TextField {...getFieldProps("name")} label={t("events.editor.name")} autoFocus={!event} />
        <DateTimeField
          {...getFieldProps("startAt")}
          label={t("events.editor.starts")}
          onChange={(startAt) =>
            form.setValues({ startAt, endAt: moveEndWithStart(form.values, startAt) })
          }
        />
        <DateTimeField {...getFieldProps("endAt")} label={t("events.editor.ends")} />
        <TimeZoneField {...getFieldProps("timeZone")} />
        <TextField {...getFieldProps("venue")} kind="name" label={t("events.editor.venue")} />
      </FormSection>
      <FormSection title={t("events.editor.peopleSection")}>
        <ClientField {...getFieldProps("clientId")} />
        <SuppliersField {...getFieldProps("supplierIds")} />
        <TextField
          {...getFieldProps("expectedGuests")}
          kind="integer"
          label={t("events.editor.expectedGuests")}
        />
      </FormSection>
      <FormSection title={t("events.editor.detailsSection")}>
        <CurrencyField {...getFieldProps("currency")} label={t("events.editor.currency")} />
        <SelectField
          {...getFieldProps("status")}
          label={t("events.editor.status")}
          icon={Flag}
          options={statuses.map((value) => ({ value, label: t(`events.status.${value}`) }))}
        />
        <TextField {...getFieldProps("notes")} kind="notes" label={t("common.notes")} />
      </FormSection>
    </FormScreen>
  );
}
