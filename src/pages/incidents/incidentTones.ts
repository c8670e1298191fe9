/** Imports no icon, so that the PDF templates also run in plain Node. */
import type { IncidentSeverity, IncidentStatus } from "../../domain/incident/incident";
import type { Tone } from "../../theme/palette";

export const SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  low: "neutral",
  medium: "warning",
  high: "accent",
  critical: "danger",
};

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: "accent",
  in_progress: "warning",
  resolved: "success",
};
