import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import { useServices } from "../../hooks/useServices";
import { useShareFiles } from "../../hooks/useShareFiles";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { ReportRecords } from "../../redux/selectors/printSelectors";
import { loadReportAssets } from "./loadReportAssets";
import { buildReportHtml } from "./reports/buildReportHtml";
import { buildRunOfShowText } from "./reports/buildRunOfShowText";
import type { Report, ReportOptions } from "./reports/report";
import { getReportFileName } from "./reports/reportTexts";

type PdfStatus = "idle" | "preparing" | "failed";

type ReportSharing = {
  pdfStatus: PdfStatus;
  sharePdf(): Promise<void>;
  shareText(): Promise<void>;
};

export function useShareReport(records: ReportRecords, options: ReportOptions): ReportSharing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const services = useServices();
  const shareFiles = useShareFiles();
  const [pdfStatus, setPdfStatus] = useState<PdfStatus>("idle");

  function createReport(): Report {
    return { ...records, ...options, t, formatters, printedAt: services.clock.getNow() };
  }

  async function sharePdf(): Promise<void> {
    if (pdfStatus === "preparing") return;
    setPdfStatus("preparing");
    try {
      const report = createReport();
      const assets = await loadReportAssets(services, report);
      const sourceUri = await services.pdfPrinter.printToFile(buildReportHtml(report, assets));
      // Leaving the screen cancels: the share sheet must not open over another one.
      if (navigation.isFocused()) {
        const fileName = getReportFileName(report);
        await shareFiles([{ fileName, mimeType: "application/pdf", sourceUri }]);
      }
      setPdfStatus("idle");
    } catch (error) {
      console.warn(error);
      setPdfStatus("failed");
    }
  }

  async function shareText(): Promise<void> {
    try {
      await services.sharing.shareText(buildRunOfShowText(createReport()));
    } catch (error) {
      console.warn(error);
      showToast({ tone: "error", message: t("csvExport.shareFailed") });
    }
  }

  return { pdfStatus, sharePdf, shareText };
}
