const SHELL_CACHE = "app-shell";
const KEEP_AFTER_MS = 2_000;

const scope = new URL(
  `${__DEV__ ? "" : (process.env.EXPO_BASE_URL ?? "")}/`,
  location.origin
).href;

/** Keeps the app's own files, never its data, so that a reload in a dead spot still opens. */
async function keepShell(): Promise<void> {
  const files = performance
    .getEntriesByType("resource")
    .map(({ name }) => name)
    .filter((url) => url.startsWith(scope));
  const cache = await caches.open(SHELL_CACHE);
  const kept = (await cache.keys()).map(({ url }) => url);
  // One call, so that the page is never kept without the scripts that it names.
  await cache.addAll([
    ...new Set([scope, ...files.filter((url) => !kept.includes(url))]),
  ]);
  const oldScripts = kept.filter(
    (url) => /\.(js|css)$/.test(url) && !files.includes(url)
  );
  await Promise.all(oldScripts.map((url) => cache.delete(url)));
}

/** Browser only. */
export async function startServiceWorker(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register(`${scope}service-worker.js`);
  // With no link this fails, and the copy from the last visit stays.
  if (!__DEV__)
    setTimeout(() => void keepShell().catch(() => undefined), KEEP_AFTER_MS);
  return navigator.serviceWorker.ready;
}
