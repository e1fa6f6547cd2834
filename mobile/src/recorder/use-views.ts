import type { Sheet } from "@flag-league/domain";
import { useEffect, useState } from "react";
import { useParam } from "@/lib/url-state";
import { withoutSteps, type RecorderView } from "./views";

/** No next tap comes sooner than this. */
const LONGEST_WAIT_FOR_PLAY_MS = 50;

/** The views that are open over the scoreboard. Steps that are finished close as their play shows, in one drawing. */
export function useViews(sheet: Sheet) {
  const opensOnReview = useParam("view") === "review";
  const [views, setViews] = useState<RecorderView[]>(opensOnReview ? [{ name: "submit" }] : []);
  const [isFinished, setFinished] = useState(false);

  const [drawn, setDrawn] = useState(sheet);
  if (drawn !== sheet) {
    setDrawn(sheet);
    setFinished(false);
    // A reset takes away the plays and the check-in that the open views were about.
    if (drawn.resets !== sheet.resets) setViews([]);
    else if (isFinished) setViews(withoutSteps);
  }

  useEffect(() => {
    if (!isFinished) return undefined;
    const timer = setTimeout(() => {
      setFinished(false);
      setViews(withoutSteps);
    }, LONGEST_WAIT_FOR_PLAY_MS);
    return () => clearTimeout(timer);
  }, [isFinished]);

  return { views, setViews, setFinished };
}
