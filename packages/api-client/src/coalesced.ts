const REST_MS = 250;

/** Runs `work` at once. However many more runs are asked for meanwhile, one follows, after a rest. */
export function coalesced(
  work: () => Promise<unknown>,
  restMs = REST_MS
): () => void {
  let busy = false;
  let askedAgain = false;
  const rest = () => {
    setTimeout(() => {
      busy = false;
      if (askedAgain) run();
    }, restMs);
  };
  function run() {
    askedAgain = busy;
    if (busy) return;
    busy = true;
    work().then(rest, rest);
  }
  return run;
}
