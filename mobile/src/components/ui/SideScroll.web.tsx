import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import type { SideScrollProps } from "./SideScroll";
import { Touchable } from "./Touchable";

const CHOSEN = '[aria-selected="true"], [aria-checked="true"]';

function Arrow({ label, icon, onPress }: { label: string; icon: "back" | "forward"; onPress(): void }) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      tabIndex={-1}
      repeatable
      onPress={onPress}
      className="min-h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon name={icon} ink="muted" />
    </Touchable>
  );
}

/** A mouse cannot swipe, so it gets arrows when the row is too long. */
export function SideScroll({ chosen, children, ...row }: SideScrollProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const [hasArrows, setHasArrows] = useState(false);

  useEffect(() => {
    const box = scroller.current;
    if (!box) return undefined;
    const observer = new ResizeObserver(() => {
      const room = box.parentElement?.clientWidth ?? 0;
      setHasArrows(box.scrollWidth > room + 1 && matchMedia("(any-pointer: fine)").matches);
      const item = box.querySelector<HTMLElement>(CHOSEN);
      if (item) box.scrollLeft = item.offsetLeft - (box.clientWidth - item.offsetWidth) / 2;
    });
    observer.observe(box);
    return () => observer.disconnect();
  }, [chosen, children.length]);

  const turn = (pages: number) =>
    scroller.current?.scrollBy({ left: pages * 0.8 * scroller.current.clientWidth, behavior: "smooth" });
  return (
    <View className="flex-row">
      {hasArrows && <Arrow label="Scroll left" icon="back" onPress={() => turn(-1)} />}
      <div ref={scroller} className="flex min-w-0 flex-1 overflow-x-auto" style={{ scrollbarWidth: "none" }}>
        <View {...row}>{children}</View>
      </div>
      {hasArrows && <Arrow label="Scroll right" icon="forward" onPress={() => turn(1)} />}
    </View>
  );
}
