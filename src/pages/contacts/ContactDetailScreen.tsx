import type { ReactNode } from "react";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { ContactProfile } from "./ContactProfile";

export function ContactDetailScreen({
  route,
  navigation,
}: StackScreenProps<"ContactDetail">): ReactNode {
  const contact = useRecord("contacts", route.params.contactId);
  useCloseWhenMissing(contact === undefined);
  if (contact === undefined) return null;
  return (
    <Screen>
      <FormColumn isFilling>
        <ContactProfile contact={contact} onBack={() => navigation.goBack()} />
      </FormColumn>
    </Screen>
  );
}
