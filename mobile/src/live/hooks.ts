import { useEffect } from "react";
import { AppState } from "react-native";
import { reloadEverything, setOnline, useActor } from "@/api";
import { watchNetwork } from "@/lib/network-signal";
import { openLiveStream } from "./stream";

/**
 * Keeps the signed-in app in touch. The stream is held only while the app is in front: a phone would cut it
 * anyway, and a browser allows six connections to a host, which six hidden tabs would use up.
 */
export function useLiveConnection(): void {
  const { userId } = useActor();
  useEffect(() => {
    let close: (() => void) | undefined;
    const follow = (state: string) => {
      if (state !== "background") return void (close ??= openLiveStream());
      close?.();
      close = undefined;
    };
    follow(AppState.currentState);
    const appState = AppState.addEventListener("change", follow);
    return () => {
      appState.remove();
      close?.();
    };
  }, [userId]);

  // Having a network does not mean that the server answers. A request finds that out.
  useEffect(() => watchNetwork((connected) => (connected ? void reloadEverything() : setOnline(false))), []);
}
