import { createElement, type MouseEvent, type PointerEvent } from "react";
import type { GestureResponderEvent } from "react-native";
import { domProps, type Props } from "@/lib/dom/dom-props";
import { acceptTap } from "@/lib/double-tap";
import type { TouchableProps } from "./Touchable";

/** The browser then makes no click of the touch. It is heard on the control itself, which the press may remove. */
const withoutClick = (control: Element): void =>
  control.addEventListener("touchend", (event) => event.preventDefault(), { once: true });

/** The browser's own button, which needs no script for its keys or its pressed look. */
export function Touchable(props: TouchableProps) {
  const { ref, disabled, repeatable, instant, onPress, onFocus, onBlur } = props;
  function press(event: MouseEvent, isByKey = false): void {
    event.stopPropagation();
    const tap = event as unknown as GestureResponderEvent;
    if (isByKey || acceptTap(tap, repeatable ? event.currentTarget : undefined)) onPress?.(tap);
  }
  // A touch that turns into a scroll is cancelled, and never gets here.
  function onPointerUp(event: PointerEvent): void {
    if (event.pointerType !== "touch" || !event.isPrimary) return;
    withoutClick(event.currentTarget);
    press(event);
  }
  return createElement("button", {
    ...domProps(props as Props, "view touch-manipulation"),
    ...(disabled ? { disabled, "aria-disabled": true } : instant && { onPointerUp }),
    type: "button",
    ref,
    onClick: (event: MouseEvent) => press(event, event.detail === 0),
    onFocus,
    onBlur,
  });
}
