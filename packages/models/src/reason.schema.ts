import { z } from "zod";
import { coded } from "./phrases/phrase";

export const REASON_ICONS = [
  "toilet",
  "pain",
  "medication",
  "drink",
  "fall",
  "iv",
  "breathing",
  "comfort",
  "other",
] as const;
export const reasonIconSchema = z.enum(REASON_ICONS, coded("field.reason"));
export type ReasonIcon = z.output<typeof reasonIconSchema>;
