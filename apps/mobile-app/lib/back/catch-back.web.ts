const GO_BACK_WITHIN_MS = 1_000;

/** Going back takes a moment, and an entry pushed meanwhile would be the one left. */
let settled = Promise.resolve();

export function isOnSpareEntry(): boolean {
  return history.state instanceof Object && "spare" in history.state;
}

function leaveSpareEntry(): Promise<void> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(GO_BACK_WITHIN_MS);
    signal.addEventListener("abort", () => resolve());
    addEventListener(
      "popstate",
      (event) => {
        event.stopImmediatePropagation();
        resolve();
      },
      { capture: true, once: true, signal }
    );
    history.back();
  });
}

/** The browser's back button is given a spare history entry to leave, unseen by the router. Escape counts too. */
export function catchBack(onBack: () => void): () => Promise<void> {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener(
    "keydown",
    (event) => {
      if (event.key !== "Escape") return;
      // A sheet underneath stays open.
      event.stopPropagation();
      onBack();
    },
    options
  );
  settled = settled.then(() => {
    history.pushState({ ...history.state, spare: true }, "");
    addEventListener(
      "popstate",
      (event) => {
        // Arriving on the spare entry means that the app had moved on, and the router must follow.
        if (!isOnSpareEntry()) event.stopImmediatePropagation();
        onBack();
      },
      options
    );
  });
  return () => {
    listening.abort();
    settled = settled.then(() =>
      isOnSpareEntry() ? leaveSpareEntry() : undefined
    );
    return settled;
  };
}
