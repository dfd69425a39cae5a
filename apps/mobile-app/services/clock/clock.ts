import { z } from "zod";
import { stored } from "@/lib/storage/stored";

const WORTH_SAVING_MS = 1_000;

const savedOffset = stored("clock", z.number());
let offset = 0;
let offsetOnDisk = 0;

/** The server's time in epoch milliseconds, whatever this device's clock says. */
export function serverNow(): number {
  return Date.now() + offset;
}

export function setClockOffset(offsetMs: number): void {
  offset = offsetMs;
  if (Math.abs(offset - offsetOnDisk) < WORTH_SAVING_MS) return;
  offsetOnDisk = offset;
  savedOffset.write(offset);
}

export function restoreClock(): void {
  offset = offsetOnDisk = savedOffset.read() ?? 0;
}
