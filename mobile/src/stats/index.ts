export { Leaders } from "./components/Leaders";
export { PlayerScreen } from "./components/PlayerScreen";
export { TeamStats } from "./components/TeamStats";
