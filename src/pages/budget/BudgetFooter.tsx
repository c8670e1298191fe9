import { useNavigation } from "@react-navigation/native";
import ImportCurve from "iconsax-react-nativejs/dist/cjs/ImportCurve";
import Printer from "iconsax-react-nativejs/dist/cjs/Printer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { sumPaymentTotals } from "../../domain/budget/payments";
import { useRecords } from "../../redux/hooks";
import type { EventTabProps } from "../../routes/routeParams";
import { CARD_GAP } from "../../theme/layout";
import { PaymentProgress } from "./PaymentProgress";

/** What follows the lines: the event's payment totals, Import and Print. */
export function BudgetFooter({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paymentTotals = sumPaymentTotals(useRecords("budgetLines", event.id));
  return (
    <View style={styles.footer}>
      {paymentTotals && (
        <Section title={t("budget.payments.title")}>
          <Card>
            <PaymentProgress totals={paymentTotals} currency={event.currency} />
          </Card>
        </Section>
      )}
      <RowGroup>
        <Row
          title={t("budget.importLines")}
          leading={<IconTile icon={ImportCurve} />}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("Import", { eventId: event.id, kind: "budget" })}
        />
        <Row
          title={t("budget.print")}
          leading={<IconTile icon={Printer} />}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("Print", { eventId: event.id, report: "budget" })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: CARD_GAP, gap: CARD_GAP },
});
