import { launchPath } from "./launch-path";

// Before the router reads the address, so that Home is not drawn first.
const path = launchPath(location.pathname);
if (path !== location.pathname) history.replaceState(null, "", path);
