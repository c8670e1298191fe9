import Buildings from "iconsax-react-nativejs/dist/cjs/Buildings";
import Truck from "iconsax-react-nativejs/dist/cjs/Truck";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Contact } from "../domain/contact/contact";
import { useFormatters } from "../i18n/LanguageProvider";
import { CallButton } from "./CallButton";
import { IconTile } from "./IconTile";
import { Row } from "./list/Row";

export const CONTACT_APPEARANCE = {
  client: { icon: Buildings, tone: "accent" },
  supplier: { icon: Truck, tone: "neutral" },
} as const;

export function ContactRow({
  contact,
  onPress,
}: {
  contact: Contact;
  onPress?: () => void;
}): ReactNode {
  const { joinFacts } = useFormatters();
  return (
    <Row
      title={contact.company}
      subtitle={joinFacts(contact.category, contact.person)}
      leading={<IconTile {...CONTACT_APPEARANCE[contact.kind]} />}
      trailingControl={
        <View style={styles.call}>
          <CallButton contact={contact} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  call: { marginEnd: 6 },
});
