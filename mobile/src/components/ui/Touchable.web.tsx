import { createElement, type MouseEvent } from "react";
import type { GestureResponderEvent } from "react-native";
import { domProps, type Props } from "@/lib/dom/dom-props";
import { acceptTap } from "@/lib/double-tap";
import type { TouchableProps } from "./Touchable";

/** The browser's own button, which needs no script for its keys or its pressed look. */
export function Touchable(props: TouchableProps) {
  const { ref, disabled, repeatable, onPress, onFocus, onBlur } = props;
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    const press = event as unknown as GestureResponderEvent;
    const isByKey = event.detail === 0;
    if (isByKey || acceptTap(press, repeatable ? event.currentTarget : undefined)) onPress?.(press);
  }
  return createElement("button", {
    ...domProps(props as Props, "view touch-manipulation"),
    ...(disabled && { disabled, "aria-disabled": true }),
    type: "button",
    ref,
    onClick,
    onFocus,
    onBlur,
  });
}
