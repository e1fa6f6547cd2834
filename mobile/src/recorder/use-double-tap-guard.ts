import { useState } from "react";
import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

export type Guard = (work: () => void) => (event?: GestureResponderEvent) => void;

/**
 * A tap swaps the view under the finger, so the second half of a double tap would press whatever came up there.
 * This drops a tap that is both soon after the last and in the same place. A quick tap elsewhere is meant.
 */
function createGuard(): Guard {
  let last = { time: 0, x: 0, y: 0 };
  return (work) => (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    const tap = { time: Date.now(), x, y };
    const byPointer = x !== 0 || y !== 0;
    const isEcho =
      byPointer &&
      Math.abs(tap.time - last.time) < DOUBLE_TAP_MS &&
      Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_RADIUS;
    if (isEcho) return;
    last = tap;
    work();
  };
}

export const useDoubleTapGuard = (): Guard => useState(createGuard)[0];
