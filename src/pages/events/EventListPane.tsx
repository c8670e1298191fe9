import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import ArchiveBox from "iconsax-react-nativejs/dist/cjs/ArchiveBox";
import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import FolderOpen from "iconsax-react-nativejs/dist/cjs/FolderOpen";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState, NoResults } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { AddButton } from "../../components/screen/AddButton";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import { filterByStatus, listUpcomingEvents, searchEvents } from "../../domain/event/eventList";
import { useNow } from "../../hooks/useNow";
import { useRecords, useRecordsById } from "../../redux/hooks";
import { EventFilterBar, type EventFilter } from "./EventFilterBar";
import { EventMonthList } from "./EventMonthList";

const NO_FILTER: EventFilter = { query: "" };

type Props = { selectedEventId: string | undefined; onOpenEvent: (eventId: string) => void };

/** The events list with its header and filters: all of a phone's screen, or a tablet's sidebar. */
export function EventListPane(listProps: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const events = useRecords("events");
  const contactsById = useRecordsById("contacts");
  const [filter, setFilter] = useState(NO_FILTER);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const hasEvents = events.length > 0;
  const isSearching = filter.query.trim() !== "";
  const matches = searchEvents(events, contactsById, filter.query, filter.clientId);

  function createEvent(): void {
    navigation.navigate("EventEditor", {});
  }

  function renderEmptyState(): ReactElement {
    if (hasEvents && (isSearching || filter.status || filter.clientId)) {
      return (
        <NoResults>
          <Button
            variant="surface"
            label={t("events.list.clearFilters")}
            onPress={() => setFilter(NO_FILTER)}
          />
        </NoResults>
      );
    }
    return (
      <EmptyState
        icon={hasEvents ? ArchiveBox : Calendar}
        title={hasEvents ? t("events.list.allArchivedTitle") : t("events.list.emptyTitle")}
        hint={hasEvents ? t("events.list.allArchivedHint") : t("events.list.emptyHint")}
      >
        <Button icon={Add} label={t("events.create")} onPress={createEvent} />
      </EmptyState>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t("common.tabs.Events")}
        subtitle={
          hasEvents &&
          t("events.list.upcomingCount", { count: listUpcomingEvents(events, now).length })
        }
      >
        <IconButton
          icon={ExportCurve}
          label={t("events.list.transfer")}
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      {hasEvents && <EventFilterBar filter={filter} matches={matches} onChange={setFilter} />}
      <EventMonthList
        {...listProps}
        events={filterByStatus(matches, filter.status, isSearching)}
        filter={filter}
        now={now}
        emptyState={renderEmptyState()}
      />
      <AddButton label={t("events.new")} onPress={createEvent} />
      {isMenuOpen && (
        <MenuSheet
          title={t("events.list.transfer")}
          onClose={() => setIsMenuOpen(false)}
          items={[
            hasEvents && {
              label: t("events.list.exportAll"),
              hint: t("events.list.exportAllHint"),
              icon: ExportCurve,
              onPress: () => navigation.navigate("Export", {}),
            },
            {
              label: t("events.list.openFile"),
              hint: t("events.list.openFileHint"),
              icon: FolderOpen,
              onPress: () => navigation.navigate("OpenEventFile"),
            },
          ]}
        />
      )}
    </>
  );
}
