import { useFormik } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ZodType } from "zod";
import { showToast } from "../components/toast/showToast";
import { describeIssue } from "../i18n/describeIssue";

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

export type FieldProps<Value> = { value: Value; error?: string; onChange: (value: Value) => void };

type FormOptions<Values, Output> = {
  initialValues: Values;
  /** Builds the input of `schema`. An issue is shown on the form field of the same name. */
  toInput: (values: Values) => unknown;
  schema: ZodType<Output>;
  /** Errors that the schema cannot see. They take precedence over the schema's. */
  validate?: (values: Values) => FormErrors<Values>;
  /** Resolves with true when the output was saved. */
  onSubmit: (output: Output, values: Values) => Promise<boolean>;
  /** Runs after a successful onSubmit, when leaving the screen no longer asks first. */
  onSaved: (output: Output) => void;
};

export type FormStatus = {
  isSubmitting: boolean;
  isDirty: boolean;
  isSaved: () => boolean;
  submitForm: () => void;
};

export type Form<Values> = FormStatus & {
  values: Values;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
};

/** Formik with a zod schema. Errors appear from the first submit, and a second tap saves once. */
export function useForm<Values extends object, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { t } = useTranslation();
  const phase = useRef<"editing" | "submitting" | "saved">("editing");

  function validateValues(values: Values): FormErrors<Values> {
    const issues =
      options.schema.safeParse(options.toInput(values), { reportInput: true }).error?.issues ?? [];
    const schemaErrors = Object.fromEntries(
      issues.map((issue) => [issue.path[0], describeIssue(issue, t)]).reverse(),
    );
    return { ...schemaErrors, ...options.validate?.(values) };
  }

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    onSubmit: async (values) => {
      if (Object.values(validateValues(values)).some(Boolean)) {
        showToast({ tone: "error", message: t("common.validation.checkFields") });
        return;
      }
      const output = options.schema.parse(options.toInput(values));
      if (await options.onSubmit(output, values)) {
        phase.current = "saved";
        options.onSaved(output);
      }
    },
    validateOnChange: false,
  });

  function submitForm(): void {
    if (phase.current !== "editing") return;
    phase.current = "submitting";
    void formik.submitForm().finally(() => {
      if (phase.current === "submitting") phase.current = "editing";
    });
  }

  function setValues(changes: Partial<Values>): void {
    void formik.setValues((values) => ({ ...values, ...changes }));
  }

  const errors: FormErrors<Values> =
    formik.submitCount > 0 && !formik.isSubmitting ? validateValues(formik.values) : {};

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    isDirty: formik.dirty,
    isSaved: () => phase.current === "saved",
    submitForm,
    setValues,
    getFieldProps: (name) => ({
      value: formik.values[name],
      error: errors[name],
      // Formik's setFieldValue would delete the key of an undefined value, and "None" with it.
      onChange: (value) => void formik.setValues((values) => ({ ...values, [name]: value })),
    }),
  };
}
