import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";

const TAG = "recorder";

/**
 * Keeps the screen on. Call the function returned during taps: after a reload, WebKit refuses until it is asked
 * in one. Plain HTTP always refuses, and recording goes on without it.
 */
export function useScreenAwake(): () => void {
  const isHeld = useRef(false);
  const keepAwake = useCallback(() => {
    if (isHeld.current) return;
    isHeld.current = true;
    activateKeepAwakeAsync(TAG).catch(() => (isHeld.current = false));
  }, []);

  useEffect(() => {
    keepAwake();
    // A browser lets go when its tab is hidden.
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") keepAwake();
      else isHeld.current = false;
    });
    return () => {
      appState.remove();
      isHeld.current = false;
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, [keepAwake]);
  return keepAwake;
}
