import * as react from "react";
import { forBrowser } from "./for-browser";

/** Babel calls this for an element whose key follows a spread. */
export const createElement = forBrowser(react.createElement);
