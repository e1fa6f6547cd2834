export { AssignedGamesScreen } from "./components/AssignedGamesScreen";
export { InstallFirst } from "./components/InstallFirst";
export { SyncBanner } from "./components/SyncBanner";
export { SyncProblem } from "./components/SyncProblem";
export { UnsentGames } from "./components/UnsentGames";
