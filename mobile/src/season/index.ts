export { AdminSeasonGate } from "./components/AdminSeasonGate";
export { DashboardScreen } from "./components/DashboardScreen";
export { RefereesScreen } from "./components/RefereesScreen";
export { RegistrationsScreen } from "./components/RegistrationsScreen";
