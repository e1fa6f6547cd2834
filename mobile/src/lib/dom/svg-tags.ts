// react-native-svg in a browser (see metro.config.js): the browser's own elements, which take standard attributes.
export { Svg as default };
export const Svg = "svg";
export const [Circle, Ellipse, Line, Path, Polyline, Rect] = [
  "circle",
  "ellipse",
  "line",
  "path",
  "polyline",
  "rect",
];
export const [Defs, G, LinearGradient, Stop, Text] = ["defs", "g", "linearGradient", "stop", "text"];
