import { onLayoutChange, placeFinder, publishReadyAt } from "./layout";
import type { ControlView, Place } from "./layout.types";

/** Longer than the gap in a double tap, and shorter than it takes to see a thing and aim at it. */
const SETTLE_MS = 350;
/** A smaller shift leaves a finger on what it was aimed at. */
const NUDGE = 12;

export interface Control {
  view: ControlView | null;
  /** Higher layers are drawn over lower ones. */
  layer: number;
  place?: Place;
  /** When it takes a tap, by `performance.now()`. */
  readyAt: number;
}

const controls = new Set<Control>();
let stopWatching: (() => void) | undefined;
let uncoveredBelow = 0;

export function unsettle(control: Control): void {
  control.readyAt = performance.now() + SETTLE_MS;
  if (control.view) publishReadyAt(control.view, control.readyAt);
}

/** Something in `layer` has gone, so a tap that was meant for it would land on a lower one. */
export function uncover(layer: number): void {
  if (layer <= uncoveredBelow) return;
  uncoveredBelow = layer;
  // Once for a whole sheet, and not for each of its controls.
  void Promise.resolve().then(() => {
    for (const control of controls)
      if (control.layer < uncoveredBelow) unsettle(control);
    uncoveredBelow = 0;
  });
}

function notice(control: Control, placeOf: ReturnType<typeof placeFinder>) {
  const before = control.place;
  const place = control.view && placeOf(control.view);
  if (!place) return;
  if (!before) {
    control.place = place;
    return;
  }
  const shifts = place.map((edge, side) => edge - (before[side] ?? edge));
  if (shifts.every((shift) => Math.abs(shift) <= NUDGE)) return;
  control.place = place;
  unsettle(control);
  uncover(control.layer);
}

function noticeAll() {
  const placeOf = placeFinder();
  for (const control of controls) notice(control, placeOf);
}

/** Follows a control's place on the screen, until the returned function is called. */
export function watch(control: Control): () => void {
  controls.add(control);
  stopWatching ??= onLayoutChange(noticeAll);
  return () => {
    controls.delete(control);
    uncover(control.layer);
    if (controls.size > 0) return;
    stopWatching?.();
    stopWatching = undefined;
  };
}

export function isSettled(control: Control): boolean {
  notice(control, placeFinder());
  return performance.now() >= control.readyAt;
}
