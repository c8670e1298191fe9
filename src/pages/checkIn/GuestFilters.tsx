import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Chip, ChipRow } from "../../components/Chip";
import { OptionSheet } from "../../components/sheet/OptionSheet";
import { listGuestGroups } from "../../domain/guest/guestGroups";
import { ARRIVAL_FILTERS, type GuestFilter, type GuestList } from "../../domain/guest/guestList";
import { useRecords, useWorkspace } from "../../redux/hooks";
import { selectHasGuestGroups } from "../../redux/selectors/guestSelectors";
import type { Workspace } from "../../redux/workspace/workspace";

type Props = {
  eventId: string;
  filter: GuestFilter;
  selectList: (workspace: Workspace) => GuestList;
  onChange: (changes: Partial<GuestFilter>) => void;
};

export function GuestFilters({ eventId, filter, selectList, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { counts } = useWorkspace(selectList);
  const hasGroups = useWorkspace((workspace) => selectHasGuestGroups(workspace, eventId));
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);

  function openGroupSheet(): void {
    Keyboard.dismiss();
    setIsChoosingGroup(true);
  }

  return (
    <>
      <ChipRow>
        {ARRIVAL_FILTERS.map((arrival) => (
          <Chip
            key={arrival}
            label={t(`guests.status.${arrival}`)}
            count={counts[arrival]}
            isSelected={filter.arrival === arrival}
            onPress={() => onChange({ arrival })}
          />
        ))}
        {(hasGroups || filter.group !== undefined) && (
          <Chip
            hasMenu
            label={filter.group ?? t("guests.editor.group")}
            isSelected={filter.group !== undefined}
            onPress={openGroupSheet}
          />
        )}
      </ChipRow>
      {isChoosingGroup && (
        <GroupSheet
          eventId={eventId}
          value={filter.group}
          onChange={(group) => onChange({ group })}
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
    </>
  );
}

type GroupSheetProps = {
  eventId: string;
  value: string | undefined;
  onChange: (group: string | undefined) => void;
  onClose: () => void;
};

function GroupSheet({ eventId, ...sheetProps }: GroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const guests = useRecords("guests", eventId);
  const groupOptions = listGuestGroups(guests).map(({ name, arrivedCount, totalCount }) => ({
    value: name,
    label: name,
    hint: t("guests.groupProgress", { arrivedCount, totalCount }),
  }));
  return (
    <OptionSheet
      {...sheetProps}
      title={t("guests.editor.group")}
      options={[{ value: undefined, label: t("guests.allGroups") }, ...groupOptions]}
    />
  );
}
