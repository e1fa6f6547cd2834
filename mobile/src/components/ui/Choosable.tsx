import type { KeyboardEvent } from "react";
import { Touchable, type TouchableProps } from "./Touchable";

type ChoosableProps = Omit<TouchableProps, "onPress" | "role"> & {
  role: "checkbox" | "radio" | "switch" | "tab";
  onPress(): void;
};

/** In a browser a Pressable answers Space only as a button, though that is the key for all of these roles. */
export function Choosable(props: ChoosableProps) {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== " ") return;
    event.preventDefault();
    props.onPress();
  }
  return <Touchable {...props} {...{ onKeyDown }} />;
}
