import partition from "lodash/partition";
import type { ReactNode } from "react";
import type { FieldProps } from "../../hooks/useForm";
import { useRecord } from "../../redux/hooks";
import { SingleContactField, useContactOptions } from "./ContactField";

type Props = FieldProps<string | undefined> & { eventId: string };

/** Chooses or creates an optional supplier. Those already linked to the event come first. */
export function SupplierField({ eventId, ...fieldProps }: Props): ReactNode {
  const event = useRecord("events", eventId);
  const suppliers = useContactOptions("supplier");
  const options = partition(suppliers, ({ value }) => event?.supplierIds.includes(value)).flat();
  return <SingleContactField {...fieldProps} kind="supplier" options={options} />;
}
