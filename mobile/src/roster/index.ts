export { NewTeamScreen } from "./components/NewTeamScreen";
export { TeamScreen } from "./components/TeamScreen";
