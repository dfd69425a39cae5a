import type { Output } from "./output.types";
import { isLoop } from "./tones";

const CHIMES_SHOWN = 10;

export const output: Output = {
  startsUnlocked: () =>
    "userActivation" in navigator && navigator.userActivation.hasBeenActive,

  prepare({ tapped, blocked }) {
    for (const gesture of ["click", "keydown"]) {
      addEventListener(gesture, tapped, { capture: true, passive: true });
    }
    // expo-audio drops the promise that `play()` returns, so its refusals surface here.
    addEventListener("unhandledrejection", (event) => {
      const error: unknown = event.reason;
      if (
        !(error instanceof DOMException) ||
        !/\bplay\b|user agent|^The operation was aborted/.test(error.message)
      )
        return;
      event.preventDefault();
      if (error.name === "NotAllowedError") blocked();
    });
  },

  /** Shown on the root element, since the audio elements are not in the page to be inspected. */
  report(tone, playing) {
    const { dataset } = document.documentElement;
    if (!isLoop(tone)) {
      if (playing)
        dataset.chimes = [...(dataset.chimes?.split(" ") ?? []), tone]
          .slice(-CHIMES_SHOWN)
          .join(" ");
    } else if (playing) {
      dataset.tone = tone;
    } else if (dataset.tone === tone) {
      delete dataset.tone;
    }
  },
};
