import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Field } from "../../components/form/Field";
import { Touchable } from "../../components/Touchable";
import { INCIDENT_SEVERITIES, type IncidentSeverity } from "../../domain/incident/incident";
import type { FieldProps } from "../../hooks/useForm";
import { useAppTheme } from "../../theme/appTheme";
import { CARD_RADIUS } from "../../theme/layout";
import { SEVERITY_APPEARANCE } from "./incidentAppearance";

// The options wrap in pairs on a narrow screen or with large text.
const SEVERITY_PAIRS = chunk(INCIDENT_SEVERITIES, 2);
const PAIR_WIDTH = 146;

export function SeverityField({ value, onChange }: FieldProps<IncidentSeverity>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t("incidents.editor.severity");

  return (
    <Field
      label={label}
      hint={value === "critical" ? t("incidents.editor.criticalHint") : undefined}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {SEVERITY_PAIRS.map((pair, index) => (
          <View key={index} style={[styles.pair, { flexBasis: PAIR_WIDTH * fontScale }]}>
            {pair.map((severity) => (
              <SeverityOption
                key={severity}
                severity={severity}
                isSelected={severity === value}
                onPress={() => onChange(severity)}
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

type OptionProps = { severity: IncidentSeverity; isSelected: boolean; onPress: () => void };

function SeverityOption({ severity, isSelected, onPress }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = SEVERITY_APPEARANCE[severity];
  const shownTone = isSelected ? tone : "neutral";
  const { container, text } = useAppTheme().palette.tones[shownTone];
  const label = t(`incidents.severity.${severity}`);

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: container, borderColor: isSelected ? text : container },
      ]}
    >
      <AppIcon icon={icon} tone={shownTone} isBold={isSelected} />
      <AppText variant="label" tone={shownTone} maxFontSizeMultiplier={1.7}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  pair: { flexGrow: 1, flexShrink: 1, flexDirection: "row", gap: 6 },
  option: {
    flex: 1,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    alignItems: "center",
    gap: 3,
  },
});
