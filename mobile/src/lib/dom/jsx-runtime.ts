import * as react from "react/jsx-runtime";
import { forBrowser } from "./for-browser";

export const Fragment = react.Fragment;
export const jsx = forBrowser(react.jsx);
export const jsxs = forBrowser(react.jsxs);
