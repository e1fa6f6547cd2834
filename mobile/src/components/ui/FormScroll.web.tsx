import type { View } from "react-native";
import type { FormScrollProps } from "./FormScroll";

const reveal = (part: View): void => (part as unknown as HTMLElement).scrollIntoView({ block: "center" });

export const useReveal = () => reveal;

export function FormScroll({ as: Scroll, ...rest }: FormScrollProps) {
  return <Scroll {...rest} />;
}
