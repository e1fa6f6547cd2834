import { create } from "zustand";

/** Whether the server answered the last time that anything tried it. */
export const useConnection = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

export const useIsOnline = (): boolean => useConnection(({ online }) => online);

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe(({ online }) => online && listener());
