import { useCallback, useEffect, useRef } from "react";
import useLatestCallback from "use-latest-callback";
import { claimBack } from "@/lib/back-claims";
import { goBack } from "@/lib/url-state";

// The router writes the address a moment after it has drawn the screen.
const isAtRecorder = (): boolean => location.pathname.endsWith("/record");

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
    const end = claimBack(() => {
      end();
      then?.();
      return true;
    });
    history.go(-spare.current);
    spare.current = 0;
  }, []);
  const leave = useCallback(() => dropSpare(goBack), [dropSpare]);

  const onBack = useLatestCallback((): boolean => {
    if (spare.current === 0 || !isAtRecorder()) return false;
    spare.current -= 1;
    if (openViews > 0) closeView();
    else leave();
    return true;
  });

  useEffect(() => {
    const end = claimBack(onBack);
    return () => {
      end();
      if (isAtRecorder()) dropSpare();
    };
  }, [onBack, dropSpare]);
  return leave;
}
