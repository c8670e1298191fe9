import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { Sheet } from "./Sheet";
import { SheetRow } from "./SheetRow";

export type MenuItem = {
  label: string;
  hint?: string;
  icon: Icon;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so that an item can be conditional. */
  items: readonly (MenuItem | false)[];
  /** Called before the chosen item's onPress. */
  onClose: () => void;
};

export function MenuSheet({ title, subtitle, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map((item) => (
          <SheetRow
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
