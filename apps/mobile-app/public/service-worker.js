// Gives notifications their buttons, and serves the app's own files when the server cannot.
/* global self, caches */
const WAIT_FOR_SERVER_MS = 4_000;
const { scope } = self.registration;

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim())
);

async function fromServerOrShell(request) {
  const kept = await caches.match(
    request.mode === "navigate" ? scope : request.url,
    { ignoreVary: true }
  );
  if (!kept) return fetch(request);
  // Every file but the page has its content's hash in its name.
  if (request.mode !== "navigate") return kept;
  const fresh = fetch(request).then((response) =>
    response.status < 500 ? response : kept
  );
  const tooSlow = new Promise((resolve) =>
    setTimeout(resolve, WAIT_FOR_SERVER_MS, kept)
  );
  return Promise.race([fresh.catch(() => kept), tooSlow]);
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.method === "GET" && request.url.startsWith(scope))
    event.respondWith(fromServerOrShell(request));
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
