import { useNavigation } from "@react-navigation/native";
import UserAdd from "iconsax-react-nativejs/dist/cjs/UserAdd";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Chevron } from "../../components/Chevron";
import { ContactRow } from "../../components/ContactRow";
import { IconTile } from "../../components/IconTile";
import { GroupedList } from "../../components/list/GroupedList";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { isEventActive } from "../../domain/event/eventDay";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord, useWorkspace } from "../../redux/hooks";
import { selectContactsOfKind } from "../../redux/selectors/contactSelectors";
import type { EventTabProps } from "../../routes/routeParams";
import { CARD_GAP } from "../../theme/layout";
import { OpenConsoleButton } from "./OpenConsoleButton";
import { OverviewHeader } from "./OverviewHeader";

export function OverviewTab({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const client = useRecord("contacts", event.clientId);
  const allSuppliers = useWorkspace((workspace) => selectContactsOfKind(workspace, "supplier"));
  const suppliers = allSuppliers.filter(({ id }) => event.supplierIds.includes(id));

  return (
    <>
      <GroupedList
        header={<OverviewHeader event={event} />}
        sections={[
          {
            key: "client",
            header: { title: t("contacts.client.singular") },
            items: client ? [client] : [],
          },
          {
            key: "suppliers",
            header: {
              title: t("contacts.supplier.plural"),
              detail: formatNumber(suppliers.length),
            },
            items: suppliers,
          },
        ]}
        getKey={(contact) => contact.id}
        renderRow={(contact) => (
          <ContactRow
            contact={contact}
            onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
          />
        )}
        footer={
          <View style={styles.footer}>
            {client === undefined && suppliers.length === 0 && (
              <Section title={t("events.overview.people")}>
                <RowGroup>
                  <Row
                    title={t("events.overview.linkPeople")}
                    subtitle={t("events.overview.linkPeopleHint")}
                    leading={<IconTile icon={UserAdd} />}
                    trailing={<Chevron />}
                    onPress={() => navigation.navigate("EventEditor", { eventId: event.id })}
                  />
                </RowGroup>
              </Section>
            )}
            {event.notes !== undefined && (
              <Section title={t("common.notes")}>
                <Card>
                  <AppText selectable>{event.notes}</AppText>
                </Card>
              </Section>
            )}
          </View>
        }
      />
      {isEventActive(event) && (
        <ScreenFooter>
          <OpenConsoleButton eventId={event.id} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: CARD_GAP, gap: CARD_GAP },
});
