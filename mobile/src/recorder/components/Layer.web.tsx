import { useEffect, useRef } from "react";
import { classes } from "@/lib/classes";
import { afterNextFrame } from "@/lib/pacing";
import type { LayerProps } from "./Layer";

const isLost = (focused: Element | null): boolean =>
  !focused || focused === document.body || focused.closest("[aria-hidden=true]") !== null;

/** When the focused control goes, the keyboard moves to the view in front: to where it was there, if it can. */
export function Layer({ label, inFront, isWaiting, children }: LayerProps) {
  const layer = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isWaiting) lastFocused.current = null;
    if (!inFront) return undefined;
    // Moving the focus lays the page out, so it waits until the view has been drawn.
    return afterNextFrame(() => {
      for (const target of [lastFocused.current, layer.current]) {
        if (isLost(document.activeElement)) target?.focus({ preventScroll: true });
      }
    });
  });
  return (
    <div
      ref={layer}
      role="group"
      aria-label={label}
      aria-hidden={!inFront}
      tabIndex={-1}
      onFocus={(event) => (lastFocused.current = event.target)}
      className={classes(
        "absolute inset-0 flex flex-col outline-none [contain:size_layout]",
        // `invisible` restyles everything inside, so it is only for browsers such as Safari 17 that have nothing else.
        !inFront && "pointer-events-none [content-visibility:hidden]",
        !inFront && "invisible supports-[content-visibility:hidden]:visible",
      )}
    >
      {children}
    </div>
  );
}
