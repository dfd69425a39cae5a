import { setImmediate as yieldToAlerts } from "node:timers/promises";

const SLICE_MS = 4;

/** `map` for a long list. It stops every few milliseconds, so that no alert waits for it. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndsAt = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(convert(item));
    if (performance.now() < sliceEndsAt) continue;
    await yieldToAlerts();
    sliceEndsAt = performance.now() + SLICE_MS;
  }
  return results;
}
