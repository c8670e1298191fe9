import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Field } from "../../components/form/Field";
import { FormSection } from "../../components/form/FormSection";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { AgencyEvent } from "../../domain/event/event";
import {
  getExportFileName,
  writeExportTable,
  type ExportTable,
} from "../../domain/export/eventExport";
import { CSV_MIME_TYPE, getDefaultSeparator } from "../../domain/export/writeCsv";
import { toLocalDate } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useShareFiles } from "../../hooks/useShareFiles";
import { waitForPaint } from "../../hooks/waitForPaint";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppStore } from "../../redux/hooks";
import { collectExportedEvents } from "../../redux/selectors/exportSelectors";
import { ExportEventField } from "./ExportEventField";
import { ExportFileList } from "./ExportFileList";

const SCOPES = ["all", "one"] as const;
const CONTENTS = ["both", "events", "tasks"] as const;

type Props = { events: readonly AgencyEvent[]; initialEventId: string | undefined };

export function ExportForm({ events, initialEventId }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { localization } = useServices();
  const store = useAppStore();
  const shareFiles = useShareFiles();
  const today = toLocalDate(useNow(), localization.getDeviceLocale().timeZone);

  const [scope, setScope] = useState<(typeof SCOPES)[number]>(initialEventId ? "one" : "all");
  const [eventId, setEventId] = useState(initialEventId);
  const [content, setContent] = useState<(typeof CONTENTS)[number]>("both");
  const [separator, setSeparator] = useState(getDefaultSeparator(language));
  const [isSharing, setIsSharing] = useState(false);

  const scopedEvents = scope === "all" ? events : events.filter(({ id }) => id === eventId);
  const eventName = scope === "one" ? scopedEvents[0]?.name : undefined;
  const tables: ExportTable[] = content === "both" ? ["events", "tasks"] : [content];
  const files = tables.map((table) => ({
    table,
    fileName: getExportFileName(table, today, eventName),
  }));

  async function shareTables(): Promise<void> {
    setIsSharing(true);
    await waitForPaint();
    const exportedEvents = collectExportedEvents(store.getState().workspace, scopedEvents);
    await shareFiles(
      files.map(({ table, fileName }) => ({
        fileName,
        mimeType: CSV_MIME_TYPE,
        content: writeExportTable(table, exportedEvents, separator),
      })),
    );
    setIsSharing(false);
  }

  return (
    <>
      <ScrollBody isNarrow>
        <FormSection>
          <Field label={t("csvExport.scope.label")}>
            <SegmentedControl
              label={t("csvExport.scope.label")}
              options={SCOPES.map((value) => ({ value, label: t(`csvExport.scope.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          </Field>
          {scope === "one" && (
            <ExportEventField events={events} value={eventId} onChange={setEventId} />
          )}
          <Field label={t("csvExport.content.label")}>
            <SegmentedControl
              label={t("csvExport.content.label")}
              options={CONTENTS.map((value) => ({ value, label: t(`csvExport.content.${value}`) }))}
              value={content}
              onChange={setContent}
            />
          </Field>
          <Field
            label={t("csvExport.separator.label")}
            hint={t(`csvExport.separator.${separator === "," ? "commaHint" : "semicolonHint"}`)}
          >
            <SegmentedControl
              label={t("csvExport.separator.label")}
              options={[
                { value: ",", label: t("csvExport.separator.comma") },
                { value: ";", label: t("csvExport.separator.semicolon") },
              ]}
              value={separator}
              onChange={setSeparator}
            />
          </Field>
        </FormSection>
        {scopedEvents.length > 0 && <ExportFileList events={scopedEvents} files={files} />}
      </ScrollBody>
      <ScreenFooter>
        <Button
          icon={ExportCurve}
          label={t("csvExport.share", { count: files.length })}
          isLoading={isSharing}
          isDisabled={scopedEvents.length === 0}
          onPress={() => void shareTables()}
        />
      </ScreenFooter>
    </>
  );
}
