import { inJerseyOrder, lineupOf, playIdOf, withTotals, type Play, type Sheet } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { selectGames } from "./summaries";

async function playsOf(db: Db, gameId: string): Promise<Play[]> {
  const rows = await db.selectFrom("plays").selectAll().where("gameId", "=", gameId).orderBy("seq").execute();
  return rows.map((row) => ({
    id: playIdOf(gameId, row.clientId),
    clientId: row.clientId,
    seq: row.seq,
    type: row.type,
    teamId: row.teamId,
    playerIds: [row.firstPlayerId, row.secondPlayerId].filter((userId) => userId !== null),
    points: row.points,
    undone: row.undone === 1,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
  }));
}

async function attendanceOf(db: Db, gameId: string): Promise<Sheet["attendance"]> {
  const rows = await db
    .selectFrom("gamePlayers")
    .innerJoin("users", "users.id", "gamePlayers.userId")
    .select(["userId", "teamId", "displayName", "jersey", "present", "named"])
    .where("gameId", "=", gameId)
    .execute();
  return inJerseyOrder(
    rows.map(({ userId, teamId, displayName, jersey, present, named }) => ({
      userId,
      teamId,
      displayName,
      jersey,
      present: present === 1,
      named: named === 1,
    })),
  );
}

async function squadsOf(db: Db, teamIds: string[]): Promise<Sheet["squads"]> {
  const rows = await db
    .selectFrom("rosterEntries")
    .innerJoin("users", "users.id", "rosterEntries.userId")
    .select(["userId", "teamId", "displayName", "jersey", "status", "joinedAt"])
    .where("teamId", "in", teamIds)
    .orderBy("joinedAt")
    .orderBy("teamId")
    .orderBy("jersey")
    .execute();
  return rows.map((row) => Object.assign(row, { active: row.status === "active" }));
}

/** Call it in a snapshot or with the game locked, so that the plays belong to the version. */
export async function loadSheet(db: Db, id: string): Promise<Sheet> {
  const game = found(
    await selectGames(db)
      .select(["seasons.status as seasonStatus", "minPlayers", "forfeitWinnerId"])
      .where("games.id", "=", id)
      .executeTakeFirst(),
    "game",
  );
  const stored = {
    attendance: await attendanceOf(db, id),
    squads: await squadsOf(db, [game.homeTeamId, game.awayTeamId]),
  };
  const started = game.startedAt !== null;
  return withTotals({
    ...game,
    plays: started ? await playsOf(db, id) : [],
    attendance: started ? stored.attendance : lineupOf(stored),
    squads: stored.squads,
    stats: [],
  });
}
