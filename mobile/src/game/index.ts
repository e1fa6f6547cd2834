export { BoxScore, STAT_COLUMNS, STAT_KEY } from "./components/BoxScore";
export { FixtureList, FixtureRow } from "./components/FixtureRow";
export { GameScreen } from "./components/GameScreen";
export { OddityList } from "./components/OddityList";
export { PlayText } from "./components/PlayText";
export { ScoreCard } from "./components/ScoreCard";
export { describeNoShow, describePlay, STATE_LABELS, UNSENT_TEXT } from "./describe-play";
export { SIDE_COLOURS } from "./side-colours";
