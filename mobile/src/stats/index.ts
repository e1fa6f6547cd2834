export { PlayerScreen } from "./components/PlayerScreen";
