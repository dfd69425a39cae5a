// Loads the page again if its script never arrived. This file has the same name in every release.
/* global document, location */
const RETRY_MS = 5_000;

const watching = setInterval(async () => {
  if (!document.getElementById("unstarted")) return clearInterval(watching);
  if (document.readyState !== "complete") return;
  // Reloading without a server would leave the browser's error page.
  const page = await fetch(location.href, { cache: "no-cache" }).catch(
    () => null
  );
  if (page?.ok) location.reload();
}, RETRY_MS);
