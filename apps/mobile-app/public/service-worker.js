// Gives notifications their buttons, and serves the app's own files when the server cannot.
// The ward pages run it too, under their own scope.
/* global self, caches */
const WAIT_FOR_SERVER_MS = 4_000;
const HASHED_FILE = /\/(_expo|assets)\//;
const NAMED_FILE = /(?:src|href)="([^"]+\.(?:js|css))"/g;
const { scope } = self.registration;
const SHELL_CACHE = `${new URL(scope).pathname.replaceAll("/", "")}-shell`;

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim())
);

/** Keeps the page with all that it names, and the other files that it has used. Never any data. */
async function keepShell(usedFiles) {
  const page = await fetch(scope);
  if (!page.ok) return;
  const named = [...(await page.clone().text()).matchAll(NAMED_FILE)].map(
    ([, path]) => new URL(path, scope).href
  );
  // A Wi-Fi portal's page names none of ours.
  if (!named.some((url) => url.startsWith(scope))) return;
  const files = new Set(
    [...named, ...usedFiles].filter(
      (url) => url.startsWith(scope) && url !== scope
    )
  );
  const cache = await caches.open(SHELL_CACHE);
  const kept = (await cache.keys()).map(({ url }) => url);
  await cache.addAll(
    [...files].filter((url) => !HASHED_FILE.test(url) || !kept.includes(url))
  );
  // Last, so that the page is never kept without the scripts that it names.
  await cache.put(scope, page);
  const oldScripts = kept.filter(
    (url) => /\.(js|css)$/.test(url) && !files.has(url)
  );
  await Promise.all(oldScripts.map((url) => cache.delete(url)));
}

// With no link this fails, and the copy from the last visit stays.
self.addEventListener("message", (event) =>
  event.waitUntil(keepShell(event.data.usedFiles).catch(() => undefined))
);

async function fromServerOrShell(request) {
  const kept = await caches.match(
    request.mode === "navigate" ? scope : request.url,
    { ignoreVary: true }
  );
  if (!kept) return fetch(request);
  if (HASHED_FILE.test(request.url)) return kept;
  const fresh = fetch(request).then((response) =>
    response.status < 500 ? response : kept
  );
  const tooSlow = new Promise((resolve) =>
    setTimeout(resolve, WAIT_FOR_SERVER_MS, kept)
  );
  return Promise.race([fresh.catch(() => kept), tooSlow]);
}

self.addEventListener("fetch", (event) => {
  const { method, url, destination, mode, cache } = event.request;
  // A page that looks for a new release must hear from the server itself.
  const isCheck = mode === "cors" && cache === "no-cache" && !destination;
  if (method === "GET" && url.startsWith(scope) && !isCheck)
    event.respondWith(fromServerOrShell(event.request));
});

async function answer({ notification, action }) {
  notification.close();
  const windows = await self.clients.matchAll({
    type: "window",
    includeUncontrolled: true,
  });
  const app = windows.find(({ url }) => `${url}/`.startsWith(scope));
  if (!app)
    return self.clients.openWindow(scope + notification.data.path.slice(1));
  app.postMessage({ payload: notification.data, action });
  return app.focus();
}

self.addEventListener("notificationclick", (event) =>
  event.waitUntil(answer(event))
);
