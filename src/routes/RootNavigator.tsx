import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { BackupScreen } from "../pages/backup/BackupScreen";
import { BudgetLineEditorScreen } from "../pages/budget/BudgetLineEditorScreen";
import { CheckInScreen } from "../pages/checkIn/CheckInScreen";
import { GuestEditorScreen } from "../pages/checkIn/GuestEditorScreen";
import { ChecklistScreen } from "../pages/checklists/ChecklistScreen";
import { ConsoleScreen } from "../pages/console/ConsoleScreen";
import { ConsoleTheme } from "../pages/console/ConsoleTheme";
import { ContactDetailScreen } from "../pages/contacts/ContactDetailScreen";
import { ContactEditorScreen } from "../pages/contacts/ContactEditorScreen";
import { CueEditorScreen } from "../pages/cues/CueEditorScreen";
import { RunOfShowScreen } from "../pages/cues/RunOfShowScreen";
import { DocumentEditorScreen } from "../pages/documents/DocumentEditorScreen";
import { EventEditorScreen } from "../pages/events/EventEditorScreen";
import { ExportScreen } from "../pages/export/ExportScreen";
import { OpenEventFileScreen } from "../pages/handover/OpenEventFileScreen";
import { ShareEventScreen } from "../pages/handover/ShareEventScreen";
import { ImportScreen } from "../pages/import/ImportScreen";
import { IncidentEditorScreen } from "../pages/incidents/IncidentEditorScreen";
import { IncidentsScreen } from "../pages/incidents/IncidentsScreen";
import { PrintScreen } from "../pages/print/PrintScreen";
import { ReminderEditorScreen } from "../pages/reminders/ReminderEditorScreen";
import { RemindersScreen } from "../pages/reminders/RemindersScreen";
import { AboutScreen } from "../pages/settings/AboutScreen";
import { LicencesScreen } from "../pages/settings/LicencesScreen";
import { TaskEditorScreen } from "../pages/tasks/TaskEditorScreen";
import { TemplatePickerScreen } from "../pages/tasks/TemplatePickerScreen";
import { EventDetailScreen } from "./EventDetailScreen";
import { MainTabs } from "./MainTabs";
import type { RootStackParams } from "./routeParams";

const Stack = createNativeStackNavigator<RootStackParams>();

/** getComponent defers the evaluation of a screen's module until the screen first opens. */
export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
    >
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
      <Stack.Screen name="EventEditor" getComponent={() => EventEditorScreen} />
      <Stack.Screen name="TaskEditor" getComponent={() => TaskEditorScreen} />
      <Stack.Screen name="TemplatePicker" getComponent={() => TemplatePickerScreen} />
      <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
      <Stack.Screen name="BudgetLineEditor" getComponent={() => BudgetLineEditorScreen} />
      <Stack.Screen name="DocumentEditor" getComponent={() => DocumentEditorScreen} />
      <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
      <Stack.Screen name="GuestEditor" getComponent={() => GuestEditorScreen} />
      <Stack.Screen name="ContactDetail" getComponent={() => ContactDetailScreen} />
      <Stack.Screen name="ContactEditor" getComponent={() => ContactEditorScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="ReminderEditor" getComponent={() => ReminderEditorScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="Print" getComponent={() => PrintScreen} />
      <Stack.Screen name="ShareEvent" getComponent={() => ShareEventScreen} />
      <Stack.Screen name="OpenEventFile" getComponent={() => OpenEventFileScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      <Stack.Group screenLayout={({ children }) => <ConsoleTheme>{children}</ConsoleTheme>}>
        <Stack.Screen name="Console" getComponent={() => ConsoleScreen} />
        <Stack.Screen name="RunOfShow" getComponent={() => RunOfShowScreen} />
        <Stack.Screen name="CueEditor" getComponent={() => CueEditorScreen} />
        <Stack.Screen name="Incidents" getComponent={() => IncidentsScreen} />
        <Stack.Screen name="IncidentEditor" getComponent={() => IncidentEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
