import countBy from "lodash/countBy";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/Chip";
import { SearchBox } from "../../components/form/SearchBox";
import { Toolbar } from "../../components/screen/Toolbar";
import { OptionSheet } from "../../components/sheet/OptionSheet";
import { EVENT_STATUSES, type AgencyEvent, type EventStatus } from "../../domain/event/event";
import { useContactOptions } from "../contacts/ContactField";

export type EventFilter = { query: string; status?: EventStatus; clientId?: string };

type Props = {
  filter: EventFilter;
  /** The events that match the query and the client, which the status chips count. */
  matches: readonly AgencyEvent[];
  onChange: (filter: EventFilter) => void;
};

export function EventFilterBar({ filter, matches, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const clientOptions = useContactOptions("client");
  const [isClientSheetOpen, setIsClientSheetOpen] = useState(false);
  const countsByStatus = countBy(matches, "status");
  const statuses = EVENT_STATUSES.filter(
    (status) => status in countsByStatus || status === filter.status,
  );
  const client = clientOptions.find(({ value }) => value === filter.clientId);

  return (
    <Toolbar>
      <SearchBox
        label={t("events.list.search")}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        {clientOptions.length > 0 && (
          <Chip
            hasMenu
            label={client?.label ?? t("contacts.client.singular")}
            isSelected={client !== undefined}
            onPress={() => setIsClientSheetOpen(true)}
          />
        )}
        <Chip
          label={t("common.all")}
          isSelected={filter.status === undefined}
          onPress={() => onChange({ ...filter, status: undefined })}
        />
        {statuses.map((status) => (
          <Chip
            key={status}
            label={t(`events.status.${status}`)}
            count={countsByStatus[status] ?? 0}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipRow>
      {isClientSheetOpen && (
        <OptionSheet
          title={t("contacts.client.singular")}
          options={[{ value: undefined, label: t("events.list.allClients") }, ...clientOptions]}
          value={filter.clientId}
          onChange={(clientId) => onChange({ ...filter, clientId })}
          onClose={() => setIsClientSheetOpen(false)}
        />
      )}
    </Toolbar>
  );
}
