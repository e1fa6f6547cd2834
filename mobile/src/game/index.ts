export { BoxScore, STAT_COLUMNS, STAT_KEY } from "./components/BoxScore";
export { FixtureList, FixtureRow } from "./components/FixtureRow";
export { GameScreen } from "./components/GameScreen";
export { PlayText } from "./components/PlayText";
export { PlayTimeline } from "./components/PlayTimeline";
export { ScoreCard } from "./components/ScoreCard";
export { describePlay, STATE_LABELS } from "./describe-play";
export { useGame } from "./hooks";
export { SIDE_COLOURS } from "./side-colours";
