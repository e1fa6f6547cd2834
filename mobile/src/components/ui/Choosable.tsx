import { Touchable, type TouchableProps } from "./Touchable";

type ChoosableProps = Omit<TouchableProps, "role"> & { role: "checkbox" | "radio" | "switch" | "tab" };

/** A control that is either chosen or not. */
export const Choosable = (props: ChoosableProps) => <Touchable {...props} />;
