export { JoinCode } from "./components/JoinCode";
export { LeagueScreen } from "./components/LeagueScreen";
export { LeagueSettingsScreen } from "./components/LeagueSettingsScreen";
export { NewLeagueScreen } from "./components/NewLeagueScreen";
export { useLeague } from "./hooks";
