/** Fetches the screens not yet shown, for this visit, and has the service worker keep the site for the next. */
export function prepareForOffline(loadEveryScreen: () => Promise<unknown>) {
  void loadEveryScreen()
    // Plain HTTP and private windows have no service worker. The site then needs the server to open.
    .then(() => navigator.serviceWorker.register('/service-worker.js'))
    .catch(() => undefined);
}
