import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { GroupedList } from "../../components/list/GroupedList";
import { SectionHeader } from "../../components/list/SectionHeader";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import type { Contact } from "../../domain/contact/contact";
import type { AgencyEvent } from "../../domain/event/event";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectDuePayments, type DuePayment } from "../../redux/selectors/budgetSelectors";
import { selectContactEvents, selectContactTotals } from "../../redux/selectors/contactSelectors";
import { CARD_GAP } from "../../theme/layout";
import { DuePaymentRow } from "../budget/DuePaymentRow";
import { EventRow } from "../events/EventRow";
import { ContactCard } from "./ContactCard";
import { ContactTotalsCard } from "./ContactTotalsCard";
import { useDeleteContact } from "./useDeleteContact";

/** The header and body of a contact, on its own screen or beside the list. */
export function ContactProfile({
  contact,
  onBack,
}: {
  contact: Contact;
  onBack?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, joinFacts } = useFormatters();
  const now = useNow();
  const events = useWorkspace((workspace) => selectContactEvents(workspace, contact));
  const totals = useWorkspace((workspace) => selectContactTotals(workspace, contact));
  const duePayments = useWorkspace((workspace) => selectDuePayments(workspace, now));
  const confirmDeletion = useDeleteContact(contact, events);
  const { id, kind } = contact;

  function openEditor(): void {
    navigation.navigate("ContactEditor", { kind, contactId: id });
  }

  const summary = (
    <View style={styles.summary}>
      <ContactCard contact={contact} onEdit={openEditor} />
      {kind === "client" && (
        <Button
          icon={Add}
          label={t("contacts.detail.newEvent")}
          style={styles.newEvent}
          onPress={() => navigation.navigate("EventEditor", { clientId: id })}
        />
      )}
      {totals.length > 0 && <SectionHeader title={t(`contacts.detail.totals.${kind}`)} />}
      <View style={styles.totals}>
        {totals.map((currencyTotals) => (
          <ContactTotalsCard key={currencyTotals.currency} totals={currencyTotals} />
        ))}
      </View>
    </View>
  );

  return (
    <>
      <ScreenHeader
        title={contact.company}
        subtitle={joinFacts(t(`contacts.${kind}.singular`), contact.category)}
        onBack={onBack}
      >
        <IconButton icon={Edit2} label={t(`contacts.${kind}.edit`)} onPress={openEditor} />
        <DeleteButton label={t("contacts.deletion.action")} onPress={confirmDeletion} />
      </ScreenHeader>
      <GroupedList<DuePayment | AgencyEvent>
        header={summary}
        sections={[
          {
            key: "payments",
            header: { title: t("contacts.detail.duePayments") },
            items: duePayments.filter(({ line }) => line.supplierId === id),
          },
          {
            key: "events",
            header: { title: t("contacts.detail.events"), detail: formatNumber(events.length) },
            items: events,
          },
        ]}
        getKey={(item) => ("payment" in item ? item.payment.id : item.id)}
        renderRow={(item) =>
          "payment" in item ? (
            <DuePaymentRow duePayment={item} showsEventName />
          ) : (
            <EventRow
              event={item}
              onPress={() => navigation.navigate("EventDetail", { eventId: item.id })}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={Calendar}
            title={t("contacts.detail.noEvents")}
            hint={t(`contacts.detail.noEventsHint.${kind}`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 2 },
  totals: { gap: CARD_GAP },
  newEvent: { marginTop: CARD_GAP },
});
