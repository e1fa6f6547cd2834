export { HomeScreen } from "./components/HomeScreen";
export { AdminScreen, TeamsScreen } from "./components/RoleScreens";
export { StartActions } from "./components/StartActions";
