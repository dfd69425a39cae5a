import { HOUR_MS, type ReasonIcon } from "@nurse-call/models";

const SLOT = "nurse-call.ward.unsent-presses";
/** A tablet that is switched on the next day must not call a nurse. */
const KEEP_MS = HOUR_MS;

export interface Press {
  /** A screen that is paired again may be in another room. */
  deviceKey: string;
  reasonIcon: ReasonIcon;
  /** The same on every retry, so that a lost answer does not count as another press. */
  idempotencyKey: string;
  pressedAt: number;
}

const read = () => JSON.parse(localStorage.getItem(SLOT) ?? "[]") as Press[];

export function unsentPresses(deviceKey: string): Press[] {
  return read().filter(
    (press) =>
      press.deviceKey === deviceKey && Date.now() - press.pressedAt < KEEP_MS
  );
}

function write(presses: Press[]): void {
  localStorage.setItem(SLOT, JSON.stringify(presses));
}

export function keepPress(press: Press): void {
  write([...unsentPresses(press.deviceKey), press]);
}

export function forgetPress({ idempotencyKey }: Press): void {
  write(read().filter((press) => press.idempotencyKey !== idempotencyKey));
}
