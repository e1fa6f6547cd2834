import { useState, type ReactNode } from "react";
import { Button } from "./Button";

type ShowMoreProps<Item> = {
  items: readonly Item[];
  step?: number;
  variant?: "quiet" | "link";
  children(shown: Item[]): ReactNode;
};

/** Draws a long list a part at a time, so that a large league opens as fast as a small one. */
export function ShowMore<Item>({ items, step = 25, variant = "quiet", children }: ShowMoreProps<Item>) {
  const [count, setCount] = useState(step);
  const hidden = items.length - count;
  return (
    <>
      {children(items.slice(0, count))}
      {hidden > 0 && (
        <Button
          label={`Show more (${hidden})`}
          variant={variant}
          size="small"
          onPress={() => setCount(count + Math.max(count, 10))}
        />
      )}
    </>
  );
}
