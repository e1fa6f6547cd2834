export { AssignedGamesScreen } from "./components/AssignedGamesScreen";
export { RecorderProvider } from "./components/RecorderProvider";
export { RecorderScreen } from "./components/RecorderScreen";
export { UnsentGames } from "./components/UnsentGames";
export { useAssignedGames, useRecorder } from "./hooks";
