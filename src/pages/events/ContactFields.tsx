import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge";
import { MultiOptionSheet } from "../../components/sheet/MultiOptionSheet";
import type { FieldProps } from "../../hooks/useForm";
import { ContactField, SingleContactField, useContactOptions } from "../contacts/ContactField";

export function ClientField(fieldProps: FieldProps<string | undefined>): ReactNode {
  const options = useContactOptions("client");
  return <SingleContactField {...fieldProps} kind="client" options={options} />;
}

export function SuppliersField({ value: supplierIds, onChange }: FieldProps<string[]>): ReactNode {
  const { t } = useTranslation();
  const options = useContactOptions("supplier");
  const selectedOptions = options.filter(({ value }) => supplierIds.includes(value));
  return (
    <ContactField
      kind="supplier"
      label={t("contacts.supplier.plural")}
      selectedNames={selectedOptions.map(({ label }) => label)}
      onCreated={(supplierId) => onChange([...supplierIds, supplierId])}
      renderPicker={(pickerProps) => (
        <MultiOptionSheet
          {...pickerProps}
          options={options}
          values={supplierIds}
          onChange={onChange}
        />
      )}
    >
      {selectedOptions.length > 0 ? (
        <View style={styles.badges}>
          {selectedOptions.map(({ value, label }) => (
            <Badge key={value} label={label} tone="accent" />
          ))}
        </View>
      ) : undefined}
    </ContactField>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
