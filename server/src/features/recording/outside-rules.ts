import { conflict, sidesOf, walkOnIdTaken, type Action, type Refusal, type Sheet } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { approvedTeamsOf } from "../season/seasons";

const walkOnIdsIn = (action: Action): string[] =>
  action.kind === "attendance" ? action.marks.filter(({ walkOn }) => walkOn).map(({ userId }) => userId) : [];

/** A walk-on's id is the sender's to make up, so it must not be anyone else's. */
async function idsTakenElsewhere(db: Db, gameId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const owners = await db.selectFrom("users").select(["id", "walkOnGameId"]).where("id", "in", ids).execute();
  return owners.filter(({ walkOnGameId }) => walkOnGameId !== gameId).map(({ id }) => id);
}

async function sideThatLeft(db: Db, game: Sheet) {
  const approved = await approvedTeamsOf(db, game.seasonId);
  return sidesOf(game).find(({ teamId }) => !approved.some(({ id }) => id === teamId));
}

/** Reads what these actions' rules need beyond the sheet, and returns the check of one action. */
export async function outsideRulesFor(db: Db, game: Sheet, actions: readonly Action[]) {
  const takenIds = await idsTakenElsewhere(db, game.id, actions.flatMap(walkOnIdsIn));
  const mayReschedule = actions.some(({ kind }) => kind === "reopen" || kind === "reset");
  const gone = mayReschedule ? await sideThatLeft(db, game) : undefined;

  return (sheet: Sheet, action: Action): Refusal | undefined => {
    if (walkOnIdsIn(action).some((id) => takenIds.includes(id))) return walkOnIdTaken();
    const reschedules = action.kind === "reset" || (action.kind === "reopen" && sheet.startedAt === null);
    return gone && reschedules
      ? conflict(
          "team_not_approved",
          `${gone.name} has left the season, so this game cannot be played again.`,
        )
      : undefined;
  };
}
