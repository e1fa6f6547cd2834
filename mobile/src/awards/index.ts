export { AwardCard } from "./components/AwardCard";
export { AwardHistory } from "./components/AwardHistory";
export { AwardsScreen } from "./components/AwardsScreen";
export { MvpScreen } from "./components/MvpScreen";
