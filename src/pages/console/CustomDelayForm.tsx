import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/form/TextField";
import { SegmentedControl } from "../../components/SegmentedControl";
import { FormSheetBody } from "../../components/sheet/FormSheetBody";
import { customDelaySchema } from "../../domain/cue/cueDelay";
import { parseInteger } from "../../domain/text/digits";
import { useForm } from "../../hooks/useForm";

// The numeric keypad of iOS has no minus sign, so the direction is a control of its own.
const DIRECTIONS = ["later", "earlier"] as const;

type DelayValues = { direction: (typeof DIRECTIONS)[number]; minuteCount: string };

const INITIAL_VALUES: DelayValues = { direction: "later", minuteCount: "" };

type Props = {
  subtitle: string;
  /** Resolves with true when the delay was saved. */
  onSubmit: (delayMin: number) => Promise<boolean>;
  onClose: () => void;
};

/** Render it inside a Portal. */
export function CustomDelayForm({ subtitle, onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    toInput: (values) => ({ minuteCount: parseInteger(values.minuteCount) }),
    schema: customDelaySchema,
    onSubmit: ({ minuteCount }, { direction }) =>
      onSubmit(direction === "later" ? minuteCount : -minuteCount),
    onSaved: onClose,
  });
  return (
    <FormSheetBody
      form={form}
      title={t("liveConsole.delay.custom")}
      subtitle={subtitle}
      submitLabel={t("liveConsole.delay.apply")}
      onClose={onClose}
    >
      <SegmentedControl
        {...form.getFieldProps("direction")}
        label={t("liveConsole.delay.direction")}
        options={DIRECTIONS.map((value) => ({ value, label: t(`liveConsole.delay.${value}`) }))}
      />
      <TextField
        {...form.getFieldProps("minuteCount")}
        kind="integer"
        label={t("liveConsole.delay.minutes")}
        onSubmitEditing={form.submitForm}
        autoFocus
      />
    </FormSheetBody>
  );
}
