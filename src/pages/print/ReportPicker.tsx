import type { Icon } from "iconsax-react-nativejs";
import People from "iconsax-react-nativejs/dist/cjs/People";
import PresentionChart from "iconsax-react-nativejs/dist/cjs/PresentionChart";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import Timer1 from "iconsax-react-nativejs/dist/cjs/Timer1";
import WalletMoney from "iconsax-react-nativejs/dist/cjs/WalletMoney";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import type { ReportRecords } from "../../redux/selectors/printSelectors";
import { defineStyles } from "../../theme/defineStyles";
import { REPORT_KINDS, type ReportKind } from "./reports/report";

const REPORT_ICONS: Record<ReportKind, Icon> = {
  runOfShow: Timer1,
  guestList: People,
  budget: WalletMoney,
  eventReport: PresentionChart,
};

type Props = { records: ReportRecords; value: ReportKind; onChange: (kind: ReportKind) => void };

export function ReportPicker({ records, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const subtitles: Record<ReportKind, string> = {
    runOfShow: t("cues.count", { count: records.cues.length }),
    guestList: t("print.guestCount", { count: records.guests.length }),
    budget: t("print.lineCount", { count: records.budgetLines.length }),
    eventReport: t("print.reportSummary"),
  };
  return (
    <View role="radiogroup" aria-label={t("print.report")}>
      <RowGroup>
        {REPORT_KINDS.map((kind) => {
          const isSelected = kind === value;
          return (
            <Row
              key={kind}
              role="radio"
              aria-checked={isSelected}
              title={t(`print.reports.${kind}.title`)}
              subtitle={subtitles[kind]}
              leading={
                <IconTile
                  icon={REPORT_ICONS[kind]}
                  tone={isSelected ? "accent" : "neutral"}
                  isBold={isSelected}
                />
              }
              trailing={
                isSelected ? (
                  <AppIcon icon={TickCircle} size={26} tone="accent" isBold />
                ) : (
                  <View style={styles.ring} />
                )
              }
              onPress={() => onChange(kind)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  ring: {
    width: 22,
    height: 22,
    margin: 2,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: palette.outline,
  },
}));
