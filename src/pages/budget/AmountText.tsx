import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import type { Tone } from "../../theme/palette";
import type { TextVariant } from "../../theme/typography";

type Props = { variant: TextVariant; tone?: Tone; children: string };

/** A figure at the end of a row. It shrinks rather than wrap in the middle of its digits. */
export function AmountText({ variant, tone, children }: Props): ReactNode {
  return (
    <AppText
      variant={variant}
      tone={tone}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.4}
    >
      {children}
    </AppText>
  );
}
