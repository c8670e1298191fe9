import type { Icon } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { OptionSheet, type Option } from "../../components/sheet/OptionSheet";
import { useFormatters } from "../../i18n/LanguageProvider";

type Props = {
  icon: Icon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export function SettingsRow({ icon, isDestructive, ...rowProps }: Props): ReactNode {
  const tone = isDestructive ? "danger" : undefined;
  return (
    <Row
      {...rowProps}
      titleTone={tone}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Chevron />}
    />
  );
}

type ChoiceProps<Value> = Pick<Props, "icon" | "title"> & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the current option, and opens a sheet to choose another. */
export function SettingsChoiceRow<Value extends string | number>({
  icon,
  ...sheetProps
}: ChoiceProps<Value>): ReactNode {
  const { joinFacts } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <SettingsRow
        icon={icon}
        title={sheetProps.title}
        subtitle={joinFacts(selectedOption?.label, selectedOption?.hint)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
