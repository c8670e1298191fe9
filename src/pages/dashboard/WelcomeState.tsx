import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import CalendarAdd from "iconsax-react-nativejs/dist/cjs/CalendarAdd";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { CONTACT_APPEARANCE } from "../../components/ContactRow";
import { EmptyState } from "../../components/EmptyState";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { RestoreButton } from "../backup/RestoreButton";

/** The dashboard of a workspace that has no event. */
export function WelcomeState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody isNarrow>
      <View style={styles.content}>
        <EmptyState
          icon={CalendarAdd}
          title={t("dashboard.welcomeTitle")}
          hint={t("dashboard.welcomeHint")}
        >
          <Button
            icon={Add}
            label={t("events.create")}
            onPress={() => navigation.navigate("EventEditor", {})}
          />
          <Button
            variant="surface"
            icon={CONTACT_APPEARANCE.client.icon}
            label={t("contacts.client.add")}
            onPress={() => navigation.navigate("ContactEditor", { kind: "client" })}
          />
          <RestoreButton />
        </EmptyState>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: "12%" },
});
