// Part of the service worker: see build/worker.js. A tab may ask for a script of its own
// release long after both the server and Workbox have dropped it.

const EARLIER = 'earlier-releases';

async function setAside() {
  const name = (await caches.keys()).find(key => key.includes('-precache-'));
  if (!registration.active || !name) return;
  const [present, earlier] = await Promise.all([
    caches.open(name),
    caches.open(EARLIER),
  ]);
  await Promise.all(
    (await present.keys()).map(async request =>
      earlier.put(request, await present.match(request)),
    ),
  );
}

async function dropIfAlone(tabId) {
  const tabs = await clients.matchAll({ includeUncontrolled: true });
  if (registration.installing || registration.waiting) return;
  if (tabs.every(({ id }) => id === tabId)) await caches.delete(EARLIER);
}

globalThis.addEventListener('install', event => event.waitUntil(setAside()));

globalThis.addEventListener('fetch', event => {
  if (event.request.mode === 'navigate')
    event.waitUntil(dropIfAlone(event.resultingClientId));
});
