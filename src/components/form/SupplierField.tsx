import Truck from "iconsax-react-nativejs/dist/cjs/Truck";
import partition from "lodash/partition";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../hooks/useForm";
import { useRecord, useWorkspace } from "../../redux/hooks";
import { selectContactsOfKind } from "../../redux/selectors/contactSelectors";
import { SelectField } from "./SelectField";

type Props = FieldProps<string | undefined> & { eventId: string };

/** Chooses an optional supplier. Those already linked to the event come first. */
export function SupplierField({ eventId, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const event = useRecord("events", eventId);
  const suppliers = useWorkspace((workspace) => selectContactsOfKind(workspace, "supplier"));
  const options = partition(suppliers, ({ id }) => event?.supplierIds.includes(id))
    .flat()
    .map(({ id, company, category }) => ({ value: id, label: company, hint: category }));
  return (
    <SelectField
      {...fieldProps}
      label={t("contacts.supplier.singular")}
      icon={Truck}
      options={[{ value: undefined, label: t("common.none") }, ...options]}
    />
  );
}
