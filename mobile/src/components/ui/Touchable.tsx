import { useState, type Ref } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from "react-native";
import { acceptTap } from "@/lib/double-tap";

export type TouchableProps = PressableProps & {
  ref?: Ref<View>;
  /** For a control that is meant to be pressed twice in a row, such as a keypad's digit. */
  repeatable?: boolean;
  /** In a browser it acts as the finger lifts, ahead of the click. Not for a list, where a touch may stop a scroll. */
  instant?: boolean;
};

/** The app's one pressable. It drops the second half of a double tap, wherever the first half landed. */
export function Touchable({ onPress, repeatable, instant, ...rest }: TouchableProps) {
  const [identity] = useState({});
  function press(event: GestureResponderEvent): void {
    if (acceptTap(event, repeatable ? identity : undefined)) onPress?.(event);
  }
  return <Pressable {...rest} onPress={press} />;
}
