import { offerToClaims } from "@/lib/back-claims";
import { launchPath } from "./launch-path";

// Before the router reads the address, so that Home is not drawn first.
const path = launchPath(location.pathname);
if (path !== location.pathname) history.replaceState(null, "", path);

// Chromium calls a window's listeners in the order that they were added, capturing or not.
addEventListener("popstate", offerToClaims);
