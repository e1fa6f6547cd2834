import { create } from "zustand";
import type { OfflineStart } from "./offline-web";
import { backOffMs } from "./pacing";

const AFTER_FIRST_SCREEN_MS = 1000;

/** A page served over plain HTTP has no service worker. */
const canBeKept = !__DEV__ && "serviceWorker" in navigator;

export const useOfflineStart = create<OfflineStart>(() => (canBeKept ? "preparing" : "impossible"));

/** A service worker becomes active only once it has stored every file of the app. */
async function storeApp(): Promise<void> {
  const { active, installing, waiting } = await navigator.serviceWorker.register("/sw.js");
  if (active) return;
  await new Promise((resolve, reject) => {
    const arriving = installing ?? waiting;
    arriving?.addEventListener(
      "statechange",
      () => arriving.state === "redundant" && reject(new Error("Not stored")),
    );
    void navigator.serviceWorker.ready.then(resolve);
  });
}

function tryToStoreApp(failures = 0): void {
  storeApp().then(
    () => useOfflineStart.setState("ready"),
    () => {
      if (navigator.serviceWorker.controller) return useOfflineStart.setState("ready");
      useOfflineStart.setState("impossible");
      setTimeout(() => tryToStoreApp(failures + 1), backOffMs(failures, 60_000));
    },
  );
}

/** Stores the web app for use with no network, and tries until that works. */
export function keepAppOnDevice(): void {
  if (!canBeKept) return;
  if (navigator.serviceWorker.controller) useOfflineStart.setState("ready");
  setTimeout(() => tryToStoreApp(), AFTER_FIRST_SCREEN_MS);
}

let hasAsked = false;

/** Firefox puts the question to the user, so it is asked only once there is a game to keep. */
export function askToKeepStorage(): void {
  if (!hasAsked) navigator.storage?.persist?.().catch(() => undefined);
  hasAsked = true;
}

/** On iOS the home-screen app shares no storage with the browser. Only iOS has `standalone`, and a touch screen too. */
export const isIosBrowserTab = (): boolean =>
  (navigator as { standalone?: boolean }).standalone === false && navigator.maxTouchPoints > 0;
