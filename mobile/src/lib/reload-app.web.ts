/** Fetches any newer release first, since the service worker would answer with the one that it has. */
export async function reloadApp(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update().catch(() => undefined);
  const arriving = registration?.installing ?? registration?.waiting;
  if (!arriving) return location.reload();
  arriving.addEventListener("statechange", () => {
    if (["activated", "redundant"].includes(arriving.state)) location.reload();
  });
}
