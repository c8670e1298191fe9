import type { Icon } from "iconsax-react-nativejs";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import type { IncidentSeverity } from "../../domain/incident/incident";
import type { Tone } from "../../theme/palette";
import { SEVERITY_TONES } from "./incidentTones";

export const SEVERITY_APPEARANCE: Record<
  IncidentSeverity,
  { icon: Icon; tone: Tone; isBold?: boolean }
> = {
  low: { icon: InfoCircle, tone: SEVERITY_TONES.low },
  medium: { icon: Flag, tone: SEVERITY_TONES.medium },
  high: { icon: Warning2, tone: SEVERITY_TONES.high },
  critical: { icon: Danger, tone: SEVERITY_TONES.critical, isBold: true },
};
