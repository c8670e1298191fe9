import { useNavigation } from "@react-navigation/native";
import More from "iconsax-react-nativejs/dist/cjs/More";
import UserAdd from "iconsax-react-nativejs/dist/cjs/UserAdd";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { IconButton } from "../../components/IconButton";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { useFloatingBarBottom } from "../../components/screen/useBottomClearance";
import type { AgencyEvent } from "../../domain/event/event";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord, useWorkspace } from "../../redux/hooks";
import { selectHasGuests } from "../../redux/selectors/guestSelectors";
import type { StackScreenProps } from "../../routes/routeParams";
import { AttendanceCard } from "./AttendanceCard";
import { CheckInPanel } from "./CheckInPanel";
import { GuestListMenu } from "./GuestListMenu";
import { useAttendanceText } from "./useAttendanceText";
import { WalkInSheet } from "./WalkInSheet";

// Below this window height, divided by the font scale, the card leaves the list too few rows.
const MIN_HEIGHT_FOR_CARD = 560;

export function CheckInScreen({ route }: StackScreenProps<"CheckIn">): ReactNode {
  const event = useRecord("events", route.params.eventId);
  const toastOffset = useFloatingBarBottom();
  // The first sort of a long list runs after the first frame, while the screen slides in.
  const isListShown = useDeferredValue(true, false);
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;

  return (
    <Screen>
      <FormColumn isFilling>
        <CheckInHeader event={event} toastOffset={toastOffset} />
        {isListShown && (
          <CheckInPanel event={event} toastOffset={toastOffset} hasWalkInButton={false} />
        )}
      </FormColumn>
    </Screen>
  );
}

type HeaderProps = { event: AgencyEvent; toastOffset: number };

/** While the attendance card is hidden, the subtitle shows the counter. */
function CheckInHeader({ event, toastOffset }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasGuests = useWorkspace((workspace) => selectHasGuests(workspace, event.id));
  const [sheetName, setSheetName] = useState<"walkIn" | "menu">();
  const hasCounter = hasGuests || !!event.expectedGuests;
  const isCompact = isKeyboardVisible || height / fontScale < MIN_HEIGHT_FOR_CARD;

  function openMenu(): void {
    Keyboard.dismiss();
    setSheetName("menu");
  }

  function closeSheet(): void {
    setSheetName(undefined);
  }

  return (
    <>
      <ScreenHeader
        title={t("guests.title")}
        subtitle={hasCounter && isCompact ? <CounterText event={event} /> : event.name}
        onBack={() => navigation.goBack()}
      >
        <IconButton
          icon={UserAdd}
          label={t("guests.walkIn.add")}
          onPress={() => setSheetName("walkIn")}
        />
        <IconButton icon={More} label={t("common.more")} onPress={openMenu} />
      </ScreenHeader>
      {hasCounter && !isCompact && <AttendanceCard event={event} />}
      {sheetName === "walkIn" && (
        <WalkInSheet eventId={event.id} toastOffset={toastOffset} onClose={closeSheet} />
      )}
      {sheetName === "menu" && <GuestListMenu event={event} onClose={closeSheet} />}
    </>
  );
}

function CounterText({ event }: { event: AgencyEvent }): ReactNode {
  return useAttendanceText(event).summary;
}
