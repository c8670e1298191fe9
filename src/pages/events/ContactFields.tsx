import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { MultiOptionSheet } from "../../components/sheet/MultiOptionSheet";
import type { FieldProps } from "../../hooks/useForm";
import { defineStyles } from "../../theme/defineStyles";
import { ContactField, SingleContactField, useContactOptions } from "../contacts/ContactField";

export function ClientField(fieldProps: FieldProps<string | undefined>): ReactNode {
  const options = useContactOptions("client");
  return <SingleContactField {...fieldProps} kind="client" options={options} />;
}

export function SuppliersField({ value: supplierIds, onChange }: FieldProps<string[]>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <View style={styles.tags}>
          {selectedOptions.map(({ value, label }) => (
            <View key={value} style={styles.tag}>
              <AppText variant="label">{label}</AppText>
            </View>
          ))}
        </View>
      ) : undefined}
    </ContactField>
  );
}

const useStyles = defineStyles((palette) => ({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tag: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 10,
    backgroundColor: palette.surface,
  },
}));
