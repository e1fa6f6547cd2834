import { ScrollView, type ScrollViewProps } from "react-native";

// A browser moves the page for its own keyboard.
export { Fragment as KeyboardProvider } from "react";
export { View as AboveKeyboard } from "react-native";

/** Focusable, so that a page with no controls can be scrolled by keyboard. */
export function PageScroll(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}
