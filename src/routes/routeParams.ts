import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ContactKind } from "../domain/contact/contact";
import type { AgencyEvent } from "../domain/event/event";

export type MainTabParams = {
  Dashboard: undefined;
  Events: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type EventTabName = "Overview" | "Tasks" | "Checklists" | "Budget" | "Documents" | "DayJ";

/** The props of the component that fills one tab of Event detail. */
export type EventTabProps = { event: AgencyEvent };

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;

  EventDetail: { eventId: string; tab?: EventTabName };
  EventEditor: { eventId?: string; clientId?: string };
  TaskEditor: { eventId: string; taskId?: string };
  TemplatePicker: { eventId: string };
  Checklist: { eventId: string; checklistId: string };
  BudgetLineEditor: { eventId: string; lineId?: string };
  DocumentEditor: { eventId: string; documentId?: string };

  Console: { eventId: string };
  RunOfShow: { eventId: string };
  CueEditor: { eventId: string; cueId?: string };
  CheckIn: { eventId: string };
  GuestEditor: { eventId: string; guestId?: string };
  Incidents: { eventId: string };
  IncidentEditor: { eventId: string; incidentId?: string };

  ContactDetail: { contactId: string };
  ContactEditor: { kind: ContactKind; contactId?: string };
  Reminders: undefined;
  ReminderEditor: { reminderId?: string; eventId?: string; taskId?: string };

  Import: { eventId: string; kind: "guests" | "cues" | "budget" };
  Export: { eventId?: string };
  Print: { eventId: string; report?: "runOfShow" | "guestList" | "budget" | "eventReport" };
  ShareEvent: { eventId: string; content?: "event" | "doorList" };
  OpenEventFile: undefined;
  Backup: undefined;
  About: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // Types every useNavigation() call.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type -- augmentation needs an interface
    interface RootParamList extends RootStackParams {}
  }
}
