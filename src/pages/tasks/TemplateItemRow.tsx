import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { CheckMark } from "../../components/Checkbox";
import { Row } from "../../components/list/Row";
import type { ItemStatus } from "./useTemplateSelection";

type Props = { title: string; subtitle?: string; status: ItemStatus; onToggle: () => void };

export function TemplateItemRow({ title, subtitle, status, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  if (status === "added") {
    const badge = <Badge label={t("templates.picker.alreadyAdded")} />;
    return <Row title={title} titleTone="neutral" trailing={badge} />;
  }
  return (
    <Row
      role="checkbox"
      aria-checked={status === "selected"}
      title={title}
      subtitle={subtitle}
      leading={<CheckMark isChecked={status === "selected"} />}
      onPress={onToggle}
    />
  );
}
