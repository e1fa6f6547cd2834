import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, View, type ViewProps } from "react-native";

export type SideScrollProps = Pick<ViewProps, "role" | "aria-label" | "className"> & {
  /** The key of the child to keep in view. */
  chosen: string | undefined;
  children: ReactElement[];
};

/** How much of the row shows ahead of the chosen item. */
const LEAD = 140;

/** A row that scrolls sideways, with its chosen item in view. */
export function SideScroll({ chosen, children, ...row }: SideScrollProps) {
  const scroller = useRef<ScrollView>(null);
  const starts = useRef(new Map<string | null | undefined, number>());
  useEffect(() => {
    scroller.current?.scrollTo({ x: (starts.current.get(chosen) ?? 0) - LEAD });
  }, [chosen]);
  function place(key: string | null, x: number): void {
    starts.current.set(key, x);
    if (key === chosen) scroller.current?.scrollTo({ x: x - LEAD, animated: false });
  }
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow"
    >
      <View {...row}>
        {children.map((child) => (
          <View
            key={child.key}
            className={row.role === "tablist" ? "grow" : undefined}
            onLayout={({ nativeEvent }) => place(child.key, nativeEvent.layout.x)}
          >
            {child}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
