import type { Endpoint } from "@flag-league/domain";
import { create } from "zustand";

/** Whether the server answered the last time that anything tried it. */
export const useConnection = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

export const useIsOnline = (): boolean => useConnection(({ online }) => online);

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe(({ online }) => online && listener());

/** The calls whose last reply made no sense. That others still work does not make the app up to date. */
export const useMisunderstood = create<{ calls: Endpoint[] }>(() => ({ calls: [] }));

export function setUnderstood(call: Endpoint, understood: boolean): void {
  const { calls } = useMisunderstood.getState();
  if (calls.includes(call) !== understood) return;
  useMisunderstood.setState({
    calls: understood ? calls.filter((other) => other !== call) : [...calls, call],
  });
}

export const useIsOutOfDate = (): boolean => useMisunderstood(({ calls }) => calls.length > 0);
