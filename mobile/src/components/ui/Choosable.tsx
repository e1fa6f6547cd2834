import type { KeyboardEvent } from "react";
import { Pressable, type PressableProps } from "react-native";

type ChoosableProps = Omit<PressableProps, "onPress" | "role"> & {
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
  return <Pressable {...props} {...{ onKeyDown }} />;
}
