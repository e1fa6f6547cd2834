export { AssignedGamesScreen } from "./components/AssignedGamesScreen";
export { UnsentGames } from "./components/UnsentGames";
