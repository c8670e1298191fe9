import { useNavigation } from "@react-navigation/native";
import Timer1 from "iconsax-react-nativejs/dist/cjs/Timer1";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";

export function NoCues({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isSummary style={styles.card}>
      <EmptyState icon={Timer1} title={t("cues.emptyTitle")} hint={t("cues.emptyHint")}>
        <Button
          label={t("cues.add")}
          onPress={() => navigation.navigate("CueEditor", { eventId })}
        />
        <Button
          label={t("cues.import")}
          variant="secondary"
          onPress={() => navigation.navigate("Import", { eventId, kind: "cues" })}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  // EmptyState has its own padding.
  card: { padding: 0 },
});
