import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import type { ReactNode } from "react";
import { IconButton } from "./IconButton";

export function DeleteButton(props: { label: string; onPress: () => void }): ReactNode {
  return <IconButton icon={Trash} tone="danger" {...props} />;
}
