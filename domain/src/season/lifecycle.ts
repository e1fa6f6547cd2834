import * as z from "zod";
import { conflict, type Refusal } from "../refusal";
import { countOf } from "../words";

export const SEASONS_PER_LEAGUE = 200;

const STAGES = ["draft", "registration", "active", "closed"] as const;
export const seasonStage = z.enum(STAGES, "A season is in draft, registration, active or closed.");
export type SeasonStage = z.output<typeof seasonStage>;

export const nextStage = (stage: SeasonStage): SeasonStage | undefined => STAGES[STAGES.indexOf(stage) + 1];

export const seasonClosed = (): Refusal => conflict("season_closed", "This season is closed and read-only.");

type SeasonFacts = {
  status: SeasonStage;
  approvedTeams: number;
  unsettledGames: { id: string }[];
};

export function refuseStageChange(season: SeasonFacts, target: SeasonStage): Refusal | undefined {
  if (season.status === "closed") return seasonClosed();
  if (target !== nextStage(season.status)) {
    return conflict("wrong_status", `A season moves from ${season.status} to ${nextStage(season.status)}.`);
  }
  if (target === "active" && season.approvedTeams < 2) {
    return conflict("too_few_teams", "At least 2 approved teams are needed to start the season.");
  }
  const unsettled = season.unsettledGames;
  if (target === "closed" && unsettled.length > 0) {
    const message = `${countOf(unsettled.length, "game")} must be final, forfeit or cancelled before the season closes.`;
    return conflict("games_unsettled", message, { games: unsettled.map(({ id }) => ({ id })) });
  }
  return undefined;
}

export const STAGE_LABELS: Record<SeasonStage, string> = {
  draft: "Draft",
  registration: "Registration open",
  active: "Active",
  closed: "Closed",
};
