import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import TaskSquare from "iconsax-react-nativejs/dist/cjs/TaskSquare";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import type { AgencyEvent } from "../../domain/event/event";
import type { ExportTable } from "../../domain/export/eventExport";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { getRecords } from "../../redux/workspace/workspace";

const TABLE_ICONS = { events: Calendar, tasks: TaskSquare };

type Props = {
  events: readonly AgencyEvent[];
  files: readonly { table: ExportTable; fileName: string }[];
};

/** The files that the export will write, and a notice when its totals mix currencies. */
export function ExportFileList({ events, files }: Props): ReactNode {
  const { t } = useTranslation();
  const { keepLeftToRight } = useFormatters();
  const taskCount = useWorkspace((workspace) =>
    sumBy(events, ({ id }) => getRecords(workspace, "tasks", id).length),
  );
  const rowCountTexts = {
    events: t("csvExport.eventCount", { count: events.length }),
    tasks: t("csvExport.taskCount", { count: taskCount }),
  };
  const currencies = uniq(events.map(({ currency }) => currency));
  const hasTotals = files.some(({ table }) => table === "events");

  return (
    <>
      <Section title={t("csvExport.files")}>
        <RowGroup>
          {files.map(({ table, fileName }) => (
            <Row
              key={table}
              title={rowCountTexts[table]}
              subtitle={keepLeftToRight(fileName)}
              leading={<IconTile icon={TABLE_ICONS[table]} />}
            />
          ))}
        </RowGroup>
      </Section>
      {hasTotals && currencies.length > 1 && (
        <Banner
          icon={InfoCircle}
          tone="accent"
          message={t("csvExport.mixedCurrencies", { currencies: currencies.join(", ") })}
        />
      )}
    </>
  );
}
