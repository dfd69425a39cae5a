const KEEP_AFTER_MS = 2_000;

const scope = new URL(
  `${__DEV__ ? "" : (process.env.EXPO_BASE_URL ?? "")}/`,
  location.origin
).href;

/** Has the worker keep the app's own files, so that a reload in a dead spot still opens. */
async function keepShell(): Promise<void> {
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage({
    usedFiles: performance.getEntriesByType("resource").map(({ name }) => name),
  });
}

/** Browser only. */
export async function startServiceWorker(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register(`${scope}service-worker.js`);
  if (!__DEV__) setTimeout(() => void keepShell(), KEEP_AFTER_MS);
  return navigator.serviceWorker.ready;
}
