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

// Below this window width, divided by the font scale, the options take two lines.
const MIN_WIDTH_FOR_ONE_LINE = 350;

export function SeverityField({ value, onChange }: FieldProps<IncidentSeverity>): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_WIDTH_FOR_ONE_LINE ? "40%" : "20%";
  const label = t("incidents.editor.severity");

  return (
    <Field
      label={label}
      hint={value === "critical" ? t("incidents.editor.criticalHint") : undefined}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {INCIDENT_SEVERITIES.map((severity) => {
          const isSelected = severity === value;
          const { icon, tone } = SEVERITY_APPEARANCE[severity];
          const shownTone = isSelected ? tone : "neutral";
          const { container, text } = palette.tones[shownTone];
          return (
            <Touchable
              key={severity}
              role="radio"
              label={t(`incidents.severity.${severity}`)}
              aria-checked={isSelected}
              onPress={() => onChange(severity)}
              style={[
                styles.option,
                {
                  flexBasis,
                  backgroundColor: container,
                  borderColor: isSelected ? text : container,
                },
              ]}
            >
              <AppIcon icon={icon} tone={shownTone} isBold={isSelected} />
              <AppText variant="label" tone={shownTone} isCentered>
                {t(`incidents.severity.${severity}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexGrow: 1,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    alignItems: "center",
    gap: 3,
  },
});
