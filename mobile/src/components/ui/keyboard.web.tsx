import { View, type ScrollViewProps } from "react-native";

// A browser moves the page for its own keyboard.
export { Fragment as KeyboardProvider } from "react";
export { View as AboveKeyboard } from "react-native";

/** Focusable, so that a page with no controls can be scrolled by keyboard. */
export function PageScroll({ style, contentContainerStyle, children }: ScrollViewProps) {
  return (
    <View tabIndex={0} style={style} className="flex-1 overflow-y-auto overflow-x-hidden">
      <View style={contentContainerStyle}>{children}</View>
    </View>
  );
}
