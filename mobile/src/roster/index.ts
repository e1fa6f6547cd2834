export { AddPlayersScreen } from "./components/AddPlayersScreen";
export { JoinTeamScreen } from "./components/JoinTeamScreen";
export { NewTeamScreen } from "./components/NewTeamScreen";
export { TeamScreen } from "./components/TeamScreen";
