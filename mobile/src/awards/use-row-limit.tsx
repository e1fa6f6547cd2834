import { useState } from "react";
import { Button } from "@/components/ui";

const LEAST_STEP = 25;

/** How many rows of a long list to ask the server for: a screenful at first, and again whenever `list` changes. */
export function useRowLimit(first: number, list = "") {
  const [grown, setGrown] = useState<{ list: string; limit: number }>();
  const limit = grown?.list === list ? grown.limit : first;
  if (grown && grown.list !== list) setGrown(undefined);
  return {
    limit,
    /** For the read, so that the shorter list stays up while the longer one loads. */
    options: { keepPrevious: limit > first },
    /** The button that asks for more, if there are any. Without a total, it does not say how many. */
    more: (total?: number) =>
      (total === undefined || total > limit) && (
        <Button
          label={total ? `Show more (${total - limit})` : "Show more"}
          variant="quiet"
          size="small"
          onPress={() => setGrown({ list, limit: limit + Math.max(limit, LEAST_STEP) })}
        />
      ),
  };
}
