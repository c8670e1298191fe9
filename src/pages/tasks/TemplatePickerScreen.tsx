import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/Chip";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { Toolbar } from "../../components/screen/Toolbar";
import { TEMPLATE_IDS, type TemplateId } from "../../domain/template/template";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { TemplatePreview } from "./TemplatePreview";

export function TemplatePickerScreen({
  route,
  navigation,
}: StackScreenProps<"TemplatePicker">): ReactNode {
  const { t } = useTranslation();
  const event = useRecord("events", route.params.eventId);
  const [selectedId, setSelectedId] = useState<TemplateId>("general");
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;

  return (
    <Screen>
      <FormColumn>
        <ScreenHeader
          title={t("templates.picker.title")}
          subtitle={event.name}
          onBack={() => navigation.goBack()}
        />
        <Toolbar>
          <ChipRow>
            {TEMPLATE_IDS.map((templateId) => (
              <Chip
                key={templateId}
                label={t(`templates.${templateId}.name`)}
                isSelected={templateId === selectedId}
                onPress={() => setSelectedId(templateId)}
              />
            ))}
          </ChipRow>
        </Toolbar>
      </FormColumn>
      <TemplatePreview key={selectedId} event={event} templateId={selectedId} />
    </Screen>
  );
}
