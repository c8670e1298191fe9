import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { List } from "../../components/list/List";
import { GroupedRow } from "../../components/list/RowGroup";
import type { AgencyEvent } from "../../domain/event/event";
import type { GuestEntries, GuestEntry } from "../../domain/guest/guestIndex";
import { GuestDetailsSheet } from "./GuestDetailsSheet";
import { GuestRow } from "./GuestRow";
import type { GuestActions } from "./useGuestActions";

type Props = {
  event: AgencyEvent;
  rows: GuestEntries;
  actions: GuestActions;
  /** The list scrolls to its top when this value changes. */
  scrollKey: object;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

/** Uses List rather than GroupedList, which copies every item on each render. */
export function GuestRows({
  event,
  rows,
  actions,
  scrollKey,
  footer,
  emptyState,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<GuestEntry>>(null);
  const [detailedGuestId, setDetailedGuestId] = useState<string>();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function showDetails(guestId: string): void {
    Keyboard.dismiss();
    setDetailedGuestId(guestId);
  }

  return (
    <>
      <List
        ref={listRef}
        data={rows}
        keyExtractor={({ guest }) => guest.id}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <>
            {footer}
            <KeyboardSpacer />
          </>
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <GuestRow
              event={event}
              guestId={item.guest.id}
              onCheckIn={actions.checkInGuest}
              onShowDetails={showDetails}
            />
          </GroupedRow>
        )}
      />
      {detailedGuestId !== undefined && (
        <GuestDetailsSheet
          event={event}
          guestId={detailedGuestId}
          actions={actions}
          onClose={() => setDetailedGuestId(undefined)}
        />
      )}
    </>
  );
}

function KeyboardSpacer(): ReactNode {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return <View style={{ height }} />;
}
