const BASE = import.meta.env.BASE_URL;
const TIMEOUT_MS = 10_000;

// Missing on a plain-http address, where the browser's own cache is the only copy.
const workers = "serviceWorker" in navigator ? navigator.serviceWorker : null;

const isAsset = (url: string) => url.includes(`${BASE}assets/`);

async function askWorkerToKeep(): Promise<void> {
  (await workers?.ready)?.active?.postMessage({
    usedFiles: performance
      .getEntriesByType("resource")
      .map(({ name }) => name)
      .filter(isAsset),
  });
}

/** Keeps a copy of the page, with each font and tone as it arrives, to open during an outage. */
export function startKeepingPage(): void {
  // A certificate that the device does not trust is refused here. The page works without.
  workers?.register(`${BASE}service-worker.js`).catch(() => undefined);
  new PerformanceObserver((loaded) => {
    if (loaded.getEntries().some(({ name }) => isAsset(name)))
      void askWorkerToKeep();
  }).observe({ type: "resource", buffered: true });
}

/** Scripts and styles have their content's hash in their names. */
function releaseOf(page: Document): string {
  return [...page.querySelectorAll("script[src], link[rel=stylesheet]")]
    .map((file) => file.getAttribute("src") ?? file.getAttribute("href") ?? "")
    .filter(isAsset)
    .join();
}

async function fetchAfresh(path: string): Promise<string> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(path, { cache: "no-cache", signal });
  if (!response.ok) throw new Error(`Status ${response.status}`);
  return response.text();
}

/** Renews the kept copy. Gives the server's release if it is not the one that is running. */
export async function renewKeptPage(): Promise<string | null> {
  const [html] = await Promise.all([
    fetchAfresh(BASE),
    // The browser's cache has one copy for each address.
    ...(workers
      ? []
      : [location.pathname, `${BASE}restart.js`].map(fetchAfresh)),
  ]);
  void askWorkerToKeep();
  const served = releaseOf(new DOMParser().parseFromString(html, "text/html"));
  return served && served !== releaseOf(document) ? served : null;
}
