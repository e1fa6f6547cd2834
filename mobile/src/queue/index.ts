export { RecorderProvider } from "./components/RecorderProvider";
export { useAssignedGames, useRecorder } from "./hooks";
export { gameToReopen } from "./open-game";
