import { createContext, use, useRef, type ComponentType, type Ref } from "react";
import { View, type ScrollView, type ScrollViewProps } from "react-native";

export type FormScrollProps = ScrollViewProps & {
  as: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
};

const MARGIN = 24;

const RevealContext = createContext<(part: View) => void>(() => undefined);

/** Scrolls a part of the page or sheet into view. */
export const useReveal = () => use(RevealContext);

/** The scrolling body of a page or a sheet, whose fields can ask to be seen. */
export function FormScroll({ as: Scroll, children, ...rest }: FormScrollProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  function reveal(part: View): void {
    if (content.current)
      part.measureLayout(content.current, (_, top) => scroller.current?.scrollTo({ y: top - MARGIN }));
  }
  return (
    <Scroll ref={scroller} keyboardShouldPersistTaps="handled" {...rest}>
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Scroll>
  );
}
