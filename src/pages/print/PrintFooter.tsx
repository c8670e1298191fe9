import MessageText1 from "iconsax-react-nativejs/dist/cjs/MessageText1";
import Printer from "iconsax-react-nativejs/dist/cjs/Printer";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import type { ReportRecords } from "../../redux/selectors/printSelectors";
import { isReportEmpty, type ReportOptions } from "./reports/report";
import { useShareReport } from "./useShareReport";

type Props = { records: ReportRecords; options: ReportOptions };

export function PrintFooter({ records, options }: Props): ReactNode {
  const { t } = useTranslation();
  const { pdfStatus, sharePdf, shareText } = useShareReport(records, options);
  const isEmpty = isReportEmpty(records, options);
  const isPreparing = pdfStatus === "preparing";
  return (
    <ScreenFooter>
      {pdfStatus === "failed" && (
        <View role="alert" aria-live="assertive">
          <Banner icon={Warning2} tone="danger" message={t("print.failed")} />
        </View>
      )}
      {options.kind === "runOfShow" && (
        <Button
          variant="secondary"
          icon={MessageText1}
          label={t("print.shareText")}
          isDisabled={isEmpty || isPreparing}
          onPress={() => void shareText()}
        />
      )}
      <Button
        icon={Printer}
        label={isPreparing ? t("print.preparing") : t("print.sharePdf")}
        isLoading={isPreparing}
        isDisabled={isEmpty}
        onPress={() => void sharePdf()}
      />
    </ScreenFooter>
  );
}
