const KEEP_AFTER_MS = 2_000;

const scope = new URL(
  `${__DEV__ ? "" : (process.env.EXPO_BASE_URL ?? "")}/`,
  location.origin
).href;

/** The browser's own list of what it has loaded stops at 250 entries. */
const laterScripts = new Set<string>();

/** Has the worker keep the app's own files, so that a reload in a dead spot still opens. */
async function keepShell(): Promise<void> {
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage({
    usedFiles: [
      ...performance.getEntriesByType("resource").map(({ name }) => name),
      ...laterScripts,
    ],
  });
}

function keepShellSoon(): void {
  setTimeout(() => void keepShell(), KEEP_AFTER_MS);
}

/** Screens that are loaded on demand are kept too. */
function keepLaterScripts(): void {
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries()) {
      if (!name.startsWith(scope) || !name.endsWith(".js")) continue;
      laterScripts.add(name);
      keepShellSoon();
    }
  }).observe({ type: "resource" });
}

/** Browser only. */
export async function startServiceWorker(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register(`${scope}service-worker.js`);
  if (!__DEV__) {
    keepShellSoon();
    keepLaterScripts();
  }
  return navigator.serviceWorker.ready;
}
