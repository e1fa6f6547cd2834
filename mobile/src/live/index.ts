export { useLiveConnection } from "./hooks";
export { onGameEvent, onStreamStart, useLiveScore, useLiveVersion } from "./scores";
