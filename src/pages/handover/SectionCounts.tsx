import Buildings from "iconsax-react-nativejs/dist/cjs/Buildings";
import ClipboardTick from "iconsax-react-nativejs/dist/cjs/ClipboardTick";
import Clock from "iconsax-react-nativejs/dist/cjs/Clock";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import DocumentText from "iconsax-react-nativejs/dist/cjs/DocumentText";
import People from "iconsax-react-nativejs/dist/cjs/People";
import TaskSquare from "iconsax-react-nativejs/dist/cjs/TaskSquare";
import Wallet2 from "iconsax-react-nativejs/dist/cjs/Wallet2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import type { Sections } from "../../domain/archive/archiveContent";
import { CountRow } from "./CountRow";

const SECTION_ROWS = [
  { type: "cues", icon: Clock },
  { type: "guests", icon: People },
  { type: "incidents", icon: Danger },
  { type: "tasks", icon: TaskSquare },
  { type: "checklists", icon: ClipboardTick },
  { type: "contacts", icon: Buildings },
  { type: "budgetLines", icon: Wallet2 },
  { type: "documents", icon: DocumentText },
] as const;

/** One row for each section that a file holds. */
export function SectionCounts({ sections }: { sections: Sections }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("archive.share.included")}>
      <RowGroup>
        {SECTION_ROWS.map(({ type, icon }) => {
          const records = sections[type];
          const label = t(`archive.sections.${type}`);
          return (
            records && <CountRow key={type} icon={icon} label={label} count={records.length} />
          );
        })}
      </RowGroup>
    </Section>
  );
}
