// A browser has no keychain. The page's content security policy keeps other scripts away from this storage.
export { deviceStore as secretStore } from "./device-store";
