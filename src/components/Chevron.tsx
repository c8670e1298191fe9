import ArrowRight2 from "iconsax-react-nativejs/dist/cjs/ArrowRight2";
import type { ReactNode } from "react";
import type { Tone } from "../theme/palette";
import { AppIcon } from "./AppIcon";

export function Chevron({ tone = "neutral" }: { tone?: Tone }): ReactNode {
  return <AppIcon icon={ArrowRight2} size={16} tone={tone} isDirectional />;
}
