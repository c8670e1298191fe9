import Ticket from "iconsax-react-nativejs/dist/cjs/Ticket";
import UserAdd from "iconsax-react-nativejs/dist/cjs/UserAdd";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { SearchBox } from "../../components/form/SearchBox";
import { IconButton } from "../../components/IconButton";
import { Toolbar } from "../../components/screen/Toolbar";
import type { AgencyEvent } from "../../domain/event/event";
import { suggestWalkInName } from "../../domain/guest/walkInName";
import { useWorkspace } from "../../redux/hooks";
import { createGuestListSelector } from "../../redux/selectors/guestListSelectors";
import { selectHasGuests } from "../../redux/selectors/guestSelectors";
import { CARD_GAP } from "../../theme/layout";
import { GuestFilters } from "./GuestFilters";
import { GuestListEmptyState } from "./GuestListEmptyState";
import { GuestRows } from "./GuestRows";
import { useGuestActions } from "./useGuestActions";
import { useGuestSearch } from "./useGuestSearch";
import { useSearchIndexWarmUp } from "./useSearchIndexWarmUp";
import { WalkInSheet } from "./WalkInSheet";

type Props = {
  event: AgencyEvent;
  /** Lifts the toasts above a tall footer. */
  toastOffset?: number;
  /** False where a header already has this button. */
  hasWalkInButton?: boolean;
};

/** The search box, the filters and the guest list. It fills its parent. */
export function CheckInPanel({ event, toastOffset, hasWalkInButton = true }: Props): ReactNode {
  const { t } = useTranslation();
  const eventId = event.id;
  const actions = useGuestActions(event, toastOffset);
  const { filter, sharedTicket, changeFilter, submitText } = useGuestSearch({
    eventId,
    toastOffset,
    onTicketMatch: actions.checkInGuest,
  });
  const [walkInName, setWalkInName] = useState<string>();
  useSearchIndexWarmUp(eventId);

  // The list follows the search box at a lower priority, so that typing never waits for it.
  const listFilter = useDeferredValue(filter);
  // The selector holds the list's state, so its identity is more than an optimization.
  const selectList = useMemo(
    () => createGuestListSelector(eventId, listFilter),
    [eventId, listFilter],
  );
  const rows = useWorkspace((workspace) => selectList(workspace).rows);
  const hasGuests = useWorkspace((workspace) => selectHasGuests(workspace, eventId));
  const name = suggestWalkInName(listFilter.query);

  return (
    <View style={styles.fill}>
      <Toolbar>
        <View style={styles.searchLine}>
          <View style={styles.fill}>
            <SearchBox
              label={t("guests.search")}
              value={filter.query}
              submitBehavior="submit"
              onChange={(query) => changeFilter({ query })}
              onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
            />
          </View>
          {hasWalkInButton && (
            <IconButton
              icon={UserAdd}
              label={t("guests.walkIn.add")}
              onPress={() => setWalkInName(name)}
            />
          )}
        </View>
        {sharedTicket && (
          <Banner
            icon={Ticket}
            title={t("guests.ticket.shared", {
              code: sharedTicket.code,
              count: sharedTicket.holders.length,
            })}
            message={t("guests.ticket.sharedHint")}
            actions={[{ label: t("common.done"), onPress: () => changeFilter({ query: "" }) }]}
          />
        )}
        {!sharedTicket && hasGuests && (
          <GuestFilters
            eventId={eventId}
            filter={filter}
            selectList={selectList}
            onChange={changeFilter}
          />
        )}
      </Toolbar>
      <GuestRows
        event={event}
        rows={sharedTicket?.holders ?? rows}
        actions={actions}
        scrollKey={listFilter}
        footer={
          name !== "" && rows.length > 0 ? (
            <Button
              variant="surface"
              icon={UserAdd}
              label={t("guests.walkIn.addNamed", { name })}
              onPress={() => setWalkInName(name)}
              style={styles.walkInButton}
            />
          ) : undefined
        }
        emptyState={
          <GuestListEmptyState
            eventId={eventId}
            filter={listFilter}
            selectList={selectList}
            onClearFilters={() => changeFilter({ arrival: "all", group: undefined })}
            onAddWalkIn={() => setWalkInName(name)}
          />
        }
      />
      {walkInName !== undefined && (
        <WalkInSheet
          eventId={eventId}
          initialName={walkInName}
          toastOffset={toastOffset}
          onClose={() => setWalkInName(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  walkInButton: { marginTop: CARD_GAP },
});
