import { useNavigation } from "@react-navigation/native";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import type { ReportKind } from "./reports/report";

type Props = { eventId: string; kind: ReportKind };

export function EmptyReportBanner({ eventId, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addCue = {
    label: t("cues.add"),
    onPress: () => navigation.navigate("CueEditor", { eventId }),
  };
  const importGuests = {
    label: t("cues.dayJ.importGuests"),
    onPress: () => navigation.navigate("Import", { eventId, kind: "guests" }),
  };
  const addGuest = {
    label: t("guests.menu.add"),
    onPress: () => navigation.navigate("GuestEditor", { eventId }),
  };
  const addLine = {
    label: t("budget.addLine"),
    onPress: () => navigation.navigate("BudgetLineEditor", { eventId }),
  };
  const actionsByKind = {
    runOfShow: [addCue],
    guestList: [addGuest, importGuests],
    budget: [addLine],
    eventReport: [addCue, importGuests],
  };
  return (
    <Banner
      icon={InfoCircle}
      tone="accent"
      title={t("print.emptyTitle")}
      message={t(`print.reports.${kind}.empty`)}
      actions={actionsByKind[kind]}
    />
  );
}
