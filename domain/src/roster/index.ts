export * from "./api";
export * from "./jerseys";
export * from "./limits";
export * from "./nearest-name";
export * from "./new-players";
export * from "./pasted-list";
export type { JoinedRecord, RosterRequest, Team, TeamPlayer, TeamSummary, TeamWalkOn } from "./team";
export * from "./team-link";
