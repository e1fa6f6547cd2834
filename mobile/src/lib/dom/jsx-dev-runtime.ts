import * as react from "react/jsx-dev-runtime";
import { forBrowser } from "./for-browser";

export const Fragment = react.Fragment;
export const jsxDEV = forBrowser(react.jsxDEV);
