import { z } from "zod";
import {
  attachmentNameSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
} from "../fieldSchemas";

export const INCIDENT_SEVERITIES = ["low", "medium", "high", "critical"] as const;
export const INCIDENT_STATUSES = ["open", "in_progress", "resolved"] as const;

export const incidentSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: nameSchema,
  severity: z.enum(INCIDENT_SEVERITIES),
  description: notesSchema,
  photoPath: attachmentNameSchema.optional(),
  cueId: idSchema.optional(),
  supplierId: idSchema.optional(),
  status: z.enum(INCIDENT_STATUSES),
  resolution: notesSchema,
  occurredAt: instantSchema,
  reportedAt: instantSchema,
  resolvedAt: instantSchema.optional(),
  updatedAt: instantSchema,
});

export type Incident = z.output<typeof incidentSchema>;
export type IncidentSeverity = Incident["severity"];
export type IncidentStatus = Incident["status"];

/** The fields that the incident editor changes. */
export const incidentDetailsSchema = incidentSchema.omit({
  id: true,
  eventId: true,
  reportedAt: true,
  resolvedAt: true,
  updatedAt: true,
});

export type IncidentDetails = z.output<typeof incidentDetailsSchema>;
