import { z } from "zod";
import { coded } from "./phrases/phrase";

function clockTime(hours: number, minutes: number): string | undefined {
  if (minutes > 59 || hours * 60 + minutes > 24 * 60) return undefined;
  return [hours % 24, minutes]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** `07:00` from `7:00`, `0700`, `700`, `7.00`, `7h`, `7 am` or a spreadsheet's fraction of a day. */
export function readTime(typed: string): string | undefined {
  const text = typed.normalize("NFKC").trim().toLowerCase();
  if (/^0[.,](\d|\d{3,})$/.test(text)) {
    const minutes = Math.round(Number(text.replace(",", ".")) * 24 * 60);
    return clockTime(Math.floor(minutes / 60), minutes % 60);
  }
  const [, hourText, minutes = "0", half] =
    /^(\d\d??)(?:[:.h]?(\d\d)(?::\d\d)?)? ?(?:([ap])\.?m?\.?|h|hrs)?$/.exec(
      text
    ) ?? [];
  const hours = Number(hourText);
  if (!hourText || (half && (hours < 1 || hours > 12))) return undefined;
  return clockTime(
    half ? (hours % 12) + (half === "p" ? 12 : 0) : hours,
    Number(minutes)
  );
}

export const typedTimeSchema = z
  .string()
  .transform(readTime)
  .pipe(z.string(coded("field.time_typed")));
