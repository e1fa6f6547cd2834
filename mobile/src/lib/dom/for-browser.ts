import { Text, View } from "react-native";
import { domProps, isAttribute, type Props } from "./dom-props";

type Jsx = (type: unknown, props: Props, ...rest: unknown[]) => unknown;

const TRANSLATED = new Set(["className", "style", "testID", "numberOfLines", "allowFontScaling"]);

function isPlain(props: Props): boolean {
  for (const name in props) if (!TRANSLATED.has(name) && !isAttribute(name)) return false;
  return true;
}

function textProps(props: Props): Props {
  const lines = props.numberOfLines as number | undefined;
  const dom = domProps(props, !lines ? "text" : lines === 1 ? "text one-line" : "text some-lines");
  if (lines && lines > 1) dom.style = { ...(dom.style as object), WebkitLineClamp: lines };
  dom.dir = "auto";
  return dom;
}

/** react-native-web takes classes as a kind of style, and ignores `className`. */
function withClassesAsStyles(props: Props): Props {
  const styled = { ...props };
  const { className, contentContainerClassName: inner } = props;
  if (className) styled.style = [{ $$css: true, className }, props.style];
  if (inner) styled.contentContainerStyle = [{ $$css: true, inner }, props.contentContainerStyle];
  return styled;
}

/**
 * The app's JSX in a browser, in place of NativeWind's (see babel.config.js). A View or Text that only has
 * classes, styles and ARIA becomes the HTML element at once, where the libraries would run two components and
 * a dozen hooks to arrive at it. Any other prop, such as a ref or `onLayout`, gets react-native-web's own.
 */
export function forBrowser<ReactJsx>(reactJsx: ReactJsx): Jsx {
  const jsx = reactJsx as Jsx;
  return (type, props, ...rest) => {
    if (type === View && isPlain(props)) return jsx("div", domProps(props, "view"), ...rest);
    if (type === Text && isPlain(props))
      return jsx(
        props.role === "heading" ? `h${props["aria-level"] ?? 1}` : "span",
        textProps(props),
        ...rest,
      );
    // The app's own components are plain functions, and pass their classes on themselves.
    const isOurs =
      typeof type === "string" || (typeof type === "function" && !type.prototype?.isReactComponent);
    const hasClasses = props.className ?? props.contentContainerClassName;
    return jsx(type, hasClasses && !isOurs ? withClassesAsStyles(props) : props, ...rest);
  };
}
