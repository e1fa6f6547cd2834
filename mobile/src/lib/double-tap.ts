import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

let last: { time: number; x: number; y: number; control?: object } | undefined;

/**
 * A tap often swaps what is under the finger, so the second half of a double tap would press whatever came up.
 * Returns false for a tap that is both soon after the last and in the same place, unless both are on
 * `repeatable`. A quick tap elsewhere is meant, and so is a key press.
 */
export function acceptTap(event?: GestureResponderEvent, repeatable?: object): boolean {
  const { pageX: x = 0, pageY: y = 0, timestamp } = event?.nativeEvent ?? {};
  if (!event || (x === 0 && y === 0)) return true;
  // The time of the touch itself: a slow phone may get to the second one only after drawing the first.
  const time = timestamp ?? event.timeStamp;
  const isEcho =
    last !== undefined &&
    Math.abs(time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_RADIUS &&
    !(repeatable && repeatable === last.control);
  if (!isEcho) last = { time, x, y, control: repeatable };
  return !isEcho;
}

/** Two taps with typing between them are not a double tap. */
export const forgetLastTap = (): void => void (last = undefined);
