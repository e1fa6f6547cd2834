export { closingWarnings } from "./closing-warnings";
export { AwardCard } from "./components/AwardCard";
export { AwardHistory } from "./components/AwardHistory";
export { AwardScreen } from "./components/AwardScreen";
export { AwardsScreen } from "./components/AwardsScreen";
export { FlaggedAwards } from "./components/FlaggedAwards";
export { MvpScreen } from "./components/MvpScreen";
export { useRowLimit } from "./use-row-limit";
