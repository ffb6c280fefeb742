// Keeps the website's own files, so that it opens with no connection. It never sees into or keeps an API reply.
// The build puts `BUILD`, with the list of files and their digest, before this line.
/* global BUILD */
const CACHE = `website-${BUILD.digest}`;
const PAGE = '/index.html';
const PATIENCE_MS = 4000;
const SCREEN_PATH = /^\/(?!api\/|socket\.io|health)[^.]*$/;

async function keep(cache, path) {
  const response = await fetch(path);
  // A filter answers a blocked file with a page of its own.
  const blocked = path !== PAGE && response.headers.get('content-type')?.startsWith('text/html');
  if (!response.ok || blocked) throw new Error(`${path} could not be fetched.`);
  await cache.put(path, response);
}

async function install() {
  const cache = await caches.open(CACHE);
  await Promise.all(BUILD.files.map((path) => keep(cache, path)));
  await self.skipWaiting();
}

async function activate() {
  const stale = (await caches.keys()).filter((name) => name.startsWith('website-') && name !== CACHE);
  await Promise.all(stale.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

/** The server's page comes first, so that a new release is seen at once. */
async function openPage(request) {
  const asked = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const fresh = await Promise.race([asked.catch(() => undefined), tooSlow]);
  return fresh?.ok ? fresh : ((await kept(PAGE)) ?? asked);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && SCREEN_PATH.test(pathname)) event.respondWith(openPage(request));
  else if (BUILD.files.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});
