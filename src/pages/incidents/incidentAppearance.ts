import type { Icon } from "iconsax-react-nativejs";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import type { IncidentSeverity, IncidentStatus } from "../../domain/incident/incident";
import type { Tone } from "../../theme/palette";

export const SEVERITY_APPEARANCE: Record<
  IncidentSeverity,
  { icon: Icon; tone: Tone; isBold?: boolean }
> = {
  low: { icon: InfoCircle, tone: "neutral" },
  medium: { icon: Flag, tone: "warning" },
  high: { icon: Warning2, tone: "accent" },
  critical: { icon: Danger, tone: "danger", isBold: true },
};

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: "accent",
  in_progress: "warning",
  resolved: "success",
};
