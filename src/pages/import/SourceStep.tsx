import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import DocumentUpload from "iconsax-react-nativejs/dist/cjs/DocumentUpload";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { IconTile } from "../../components/IconTile";
import { ProgressBar } from "../../components/progress/ProgressBar";
import type { AgencyEvent } from "../../domain/event/event";
import type { ImportKind } from "../../domain/import/listDefinition";
import type { FormStatus } from "../../hooks/useForm";
import type { ImportSession } from "./useImportSession";

type Props = {
  kind: ImportKind;
  event: AgencyEvent;
  session: ImportSession;
  pastedText: string;
  onChangePastedText: (text: string) => void;
};

export function SourceStep({
  kind,
  event,
  session,
  pastedText,
  onChangePastedText,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = !/\S/.test(pastedText);

  const form: FormStatus = {
    isDirty: !isBlank,
    isSubmitting: false,
    isSaved: () => false,
    submitForm() {
      setHasSubmitted(true);
      if (isBlank) return;
      Keyboard.dismiss();
      session.openText(pastedText);
    },
  };

  return (
    <FormScreen
      form={form}
      title={t(`imports.${kind}.title`)}
      subtitle={event.name}
      submitLabel={t("imports.source.preview")}
    >
      {session.errorMessage !== undefined && (
        <View role="alert" aria-live="assertive">
          <Banner
            icon={Danger}
            tone="danger"
            title={t("imports.errors.title")}
            message={session.errorMessage}
          />
        </View>
      )}
      <Card isSummary style={styles.fileCard}>
        <IconTile icon={DocumentUpload} size={56} />
        <AppText variant="heading" role="heading" isCentered>
          {t("imports.source.fileTitle")}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t(`imports.${kind}.fileHint`)}
        </AppText>
        <View style={styles.action}>
          {session.progress === undefined ? (
            <Button
              variant="tonal"
              label={t("imports.source.chooseFile")}
              onPress={session.openFile}
            />
          ) : (
            <>
              <ProgressBar ratio={session.progress} label={t("imports.source.reading")} />
              <AppText variant="label" isCentered>
                {t("imports.source.reading")}
              </AppText>
            </>
          )}
        </View>
      </Card>
      <FormSection title={t("imports.source.pasteTitle")}>
        <TextField
          kind="notes"
          autoCorrect={false}
          label={t("imports.source.pasteLabel")}
          placeholder={t(`imports.${kind}.placeholder`)}
          hint={t(`imports.${kind}.pasteHint`)}
          error={hasSubmitted && isBlank ? t("imports.source.pasteRequired") : undefined}
          value={pastedText}
          onChange={onChangePastedText}
        />
      </FormSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fileCard: { alignItems: "center", gap: 8, paddingTop: 22 },
  action: { alignSelf: "stretch", minHeight: 52, marginTop: 8, justifyContent: "center", gap: 10 },
});
