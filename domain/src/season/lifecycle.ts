import * as z from "zod";
import { conflict, type Refusal, type RefusalDetails } from "../refusal";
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

export function refuseStarting(approvedTeams: number): Refusal | undefined {
  if (approvedTeams >= 2) return undefined;
  return conflict("too_few_teams", "At least 2 approved teams are needed to start the season.");
}

export function refuseClosing(unsettledGames: number, details?: RefusalDetails): Refusal | undefined {
  if (unsettledGames === 0) return undefined;
  const message = `${countOf(unsettledGames, "game")} must be final, forfeit or cancelled before the season closes.`;
  return conflict("games_unsettled", message, details);
}

export function refuseStageChange(season: SeasonFacts, target: SeasonStage): Refusal | undefined {
  if (season.status === "closed") return seasonClosed();
  if (target !== nextStage(season.status)) {
    return conflict("wrong_status", `A season moves from ${season.status} to ${nextStage(season.status)}.`);
  }
  const games = season.unsettledGames.map(({ id }) => ({ id }));
  if (target === "closed") return refuseClosing(games.length, { games });
  return target === "active" ? refuseStarting(season.approvedTeams) : undefined;
}

export const STAGE_LABELS: Record<SeasonStage, string> = {
  draft: "Draft",
  registration: "Registration open",
  active: "Active",
  closed: "Closed",
};
