export { MatchDayEditorScreen } from "./components/MatchDayEditorScreen";
export { MatchDaysScreen } from "./components/MatchDaysScreen";
export { Schedule } from "./components/Schedule";
export { MoreGames } from "./components/MoreGames";
export { useGameCount, useGames, useGamesNear } from "./hooks";
export { NO_REFEREE, refereeIdOf, refereeOptions } from "./referee-options";
