export { useLiveConnection } from "./hooks";
export { onGameEvent, useLiveScore, useLiveVersion } from "./scores";
