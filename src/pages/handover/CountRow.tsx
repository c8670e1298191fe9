import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { useFormatters } from "../../i18n/LanguageProvider";

type Props = { icon: Icon; label: string; count: number };

export function CountRow({ icon, label, count }: Props): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <Row
      title={label}
      leading={<IconTile icon={icon} />}
      trailing={
        <AppText variant="figure" isTabular>
          {formatNumber(count)}
        </AppText>
      }
    />
  );
}
