export { RecorderProvider } from "./components/RecorderProvider";
export {
  useHasAssignments,
  useRecordAction,
  useRecorder,
  useRecording,
  useStorageFailed,
  useStoredGame,
  useUnsentGameIds,
} from "./hooks";
export type { Recording } from "./recording";
export { isUndecided, type Review, type ReviewItem } from "./review";
export { playIdIn, type QueuedAction, type ReviewChoice } from "./stored-game";
export { useOpenRecording } from "./use-open-recording";
