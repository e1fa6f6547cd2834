export { ReportsScreen } from "./components/ReportsScreen";
export { Standings } from "./components/Tables";
