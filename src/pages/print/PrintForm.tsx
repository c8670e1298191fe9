import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { AppText } from "../../components/AppText";
import { FormSection } from "../../components/form/FormSection";
import { SwitchField } from "../../components/form/SwitchField";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { listCueOwners } from "../../domain/cue/cueOwners";
import type { AgencyEvent } from "../../domain/event/event";
import { useAppSelector } from "../../redux/hooks";
import { selectReportRecords } from "../../redux/selectors/printSelectors";
import { EmptyReportBanner } from "./EmptyReportBanner";
import { OwnerField } from "./OwnerField";
import { PrintFooter } from "./PrintFooter";
import { ReportPicker } from "./ReportPicker";
import { isReportEmpty, type ReportKind } from "./reports/report";

type Props = { event: AgencyEvent; initialKind: ReportKind };

export function PrintForm({ event, initialKind }: Props): ReactNode {
  const { t } = useTranslation();
  const records = useAppSelector(
    ({ workspace }) => selectReportRecords(workspace, event),
    shallowEqual,
  );
  const [kind, setKind] = useState(initialKind);
  const [chosenOwner, setChosenOwner] = useState<string>();
  const [includesBudget, setIncludesBudget] = useState(false);

  const owners = kind === "runOfShow" ? listCueOwners(records.cues) : [];
  const owner = owners.find((name) => name === chosenOwner);
  const options = { kind, owner, includesBudget };

  return (
    <>
      <ScrollBody isNarrow>
        <ReportPicker records={records} value={kind} onChange={setKind} />
        {isReportEmpty(records, options) && <EmptyReportBanner eventId={event.id} kind={kind} />}
        <FormSection>
          <AppText variant="secondary">{t(`print.reports.${kind}.hint`)}</AppText>
          {owners.length > 0 && (
            <OwnerField
              cues={records.cues}
              owners={owners}
              value={owner}
              onChange={setChosenOwner}
            />
          )}
          {kind === "eventReport" && records.budgetLines.length > 0 && (
            <SwitchField
              label={t("print.includeBudget")}
              hint={t("print.includeBudgetHint")}
              value={includesBudget}
              onChange={setIncludesBudget}
            />
          )}
        </FormSection>
      </ScrollBody>
      <PrintFooter records={records} options={options} />
    </>
  );
}
