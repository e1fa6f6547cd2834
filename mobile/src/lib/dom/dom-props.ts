import { StyleSheet } from "react-native";
import "./base.css";

export type Props = Record<string, unknown>;

/** react-native-web's own translation of a style into classes and inline CSS. */
const toCss = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: object | null];

export const isAttribute = (name: string): boolean =>
  name === "children" || name === "role" || name === "id" || name === "tabIndex" || name.startsWith("aria-");

/** The props of an HTML element, from those of a React Native one. `base` is its class in base.css. */
export function domProps(props: Props, base: string): Props {
  const dom: Props = {};
  for (const name in props) if (isAttribute(name)) dom[name] = props[name];
  dom.className = props.className ? `${base} ${props.className}` : base;
  if (props.testID) dom["data-testid"] = props.testID;
  if (props.style) {
    const [className, inline] = toCss([props.style]);
    if (className) dom.className += ` ${className}`;
    dom.style = inline;
  }
  return dom;
}
