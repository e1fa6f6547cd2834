import { useCallback, useEffect, useRef } from "react";
import useLatestCallback from "use-latest-callback";
import { goBack } from "@/lib/url-state";

// The router writes the address a moment after it has drawn the screen.
const isAtRecorder = (): boolean => location.pathname.endsWith("/record");

/** Heard ahead of the router, which would start a screen that was opened by its address afresh. */
const AHEAD_OF_ROUTER = { capture: true };

/**
 * A browser's Back cannot be refused, so each open view has a spare history entry, at the same address, for Back
 * to use up. A view that is closed by a tap leaves its entry for the next, so plays do not fill the history.
 */
export function useSystemBack(openViews: number, closeView: () => void): () => void {
  const spare = useRef(0);

  useEffect(() => {
    for (; spare.current < openViews && isAtRecorder(); spare.current += 1)
      history.pushState(history.state, "");
  }, [openViews]);

  const dropSpare = useCallback((then?: () => void) => {
    if (spare.current === 0) return then?.();
    function onDropped(event: PopStateEvent): void {
      event.stopImmediatePropagation();
      then?.();
    }
    addEventListener("popstate", onDropped, { ...AHEAD_OF_ROUTER, once: true });
    history.go(-spare.current);
    spare.current = 0;
  }, []);
  const leave = useCallback(() => dropSpare(goBack), [dropSpare]);

  const onBack = useLatestCallback((event: PopStateEvent) => {
    if (spare.current === 0 || !isAtRecorder()) return;
    event.stopImmediatePropagation();
    spare.current -= 1;
    if (openViews > 0) closeView();
    else leave();
  });

  useEffect(() => {
    addEventListener("popstate", onBack, AHEAD_OF_ROUTER);
    return () => {
      removeEventListener("popstate", onBack, AHEAD_OF_ROUTER);
      if (isAtRecorder()) dropSpare();
    };
  }, [onBack, dropSpare]);
  return leave;
}
