/** Whether the app itself would open with no network. */
export type OfflineStart = "ready" | "preparing" | "impossible";

// A phone app is on the device already, and its storage is its own.
export const keepAppOnDevice = (): void => undefined;
export const askToKeepStorage = (): void => undefined;
export const useOfflineStart = (): OfflineStart => "ready";
export const isIosBrowserTab = (): boolean => false;
