export { RecorderScreen } from "./components/RecorderScreen";
