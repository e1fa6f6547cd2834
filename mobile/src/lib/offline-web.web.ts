const AFTER_FIRST_SCREEN_MS = 1000;

/** Stores the web app for use with no network. A page served over plain HTTP has no service worker. */
export function keepAppOnDevice(): void {
  if (__DEV__ || !window.isSecureContext) return;
  setTimeout(() => navigator.serviceWorker.register("/sw.js").catch(() => undefined), AFTER_FIRST_SCREEN_MS);
}
