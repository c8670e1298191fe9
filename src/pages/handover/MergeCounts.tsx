import type { Icon } from "iconsax-react-nativejs";
import Clock from "iconsax-react-nativejs/dist/cjs/Clock";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import People from "iconsax-react-nativejs/dist/cjs/People";
import UserAdd from "iconsax-react-nativejs/dist/cjs/UserAdd";
import UserEdit from "iconsax-react-nativejs/dist/cjs/UserEdit";
import UserTick from "iconsax-react-nativejs/dist/cjs/UserTick";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import {
  MERGE_COUNT_NAMES,
  type MergeCountName,
  type MergePreview,
} from "../../domain/archive/planMerge";
import { CountRow } from "./CountRow";

const ICONS: Record<MergeCountName, Icon> = {
  newArrivals: UserTick,
  newWalkIns: UserAdd,
  newGuests: People,
  updatedGuests: UserEdit,
  newCues: Clock,
  updatedCues: Clock,
  newIncidents: Danger,
  updatedIncidents: Danger,
};

type Props = { title: string; counts: MergePreview["counts"] };

export function MergeCounts({ title, counts }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <RowGroup>
        {MERGE_COUNT_NAMES.filter((name) => counts[name] > 0).map((name) => (
          <CountRow
            key={name}
            icon={ICONS[name]}
            label={t(`archive.open.counts.${name}`)}
            count={counts[name]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
