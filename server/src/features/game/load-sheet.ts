import { hash } from "node:crypto";
import {
  attendeesOf,
  groupBy,
  inGameOrder,
  inJerseyOrder,
  lineupOf,
  withTotals,
  type Alias,
  type Sheet,
} from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { checkInOfRow, playOfRow } from "./rows";
import { selectGames } from "./summaries";

type Joinable = { userId: string; sameAs: string | null; sameAsSince: string | null };

export const aliasesAmong = (people: readonly Joinable[]): Alias[] =>
  people.flatMap(({ userId, sameAs, sameAsSince }) =>
    sameAs ? { userId, sameAs, since: sameAsSince ?? "" } : [],
  );

async function squadsOf(db: Db, teamIds: string[]): Promise<Sheet["squads"]> {
  const entries = await db
    .selectFrom("rosterEntries")
    .innerJoin("users", "users.id", "rosterEntries.userId")
    .select(["userId", "teamId", "displayName", "jersey", "status", "joinedAt"])
    .where("teamId", "in", teamIds)
    .where("sameAs", "is", null)
    .orderBy("joinedAt")
    .orderBy("teamId")
    .orderBy("jersey")
    .orderBy("userId")
    .execute();
  const spells = await db
    .selectFrom("pastSpells")
    .selectAll()
    .where("teamId", "in", teamIds)
    .orderBy("leftAt")
    .execute();
  const spellsOf = groupBy(spells, ({ teamId, userId }) => `${teamId} ${userId}`);
  return entries.map(({ userId, teamId, displayName, jersey, status, joinedAt }) => ({
    userId,
    teamId,
    displayName,
    jersey,
    active: status === "active",
    joinedAt,
    pastSpells: spellsOf
      .get(`${teamId} ${userId}`)
      ?.map((spell) => ({ joinedAt: spell.joinedAt, leftAt: spell.leftAt })),
  }));
}

/** Whom the squads leave out: the game's walk-ons, and every id that has been joined to one of the teams' players. */
function othersIn(db: Db, gameId: string, teamIds: string[]) {
  const people = db.selectFrom("users").select(["id as userId", "displayName", "sameAs", "sameAsSince"]);
  const playerIds = db.selectFrom("rosterEntries").select("userId").where("teamId", "in", teamIds);
  return people
    .where("walkOnGameId", "=", gameId)
    .unionAll(people.where("sameAs", "in", playerIds).where("walkOnGameId", "is", null))
    .orderBy("userId")
    .execute();
}

/** Call it in a snapshot or with the game locked, so that the plays belong to the version. */
export async function loadSheet(db: Db, id: string): Promise<Sheet> {
  const game = found(
    await selectGames(db)
      .select(["seasons.status as seasonStatus", "leagueMinPlayers as minPlayers", "forfeitWinnerId"])
      .select(["lastChangeId", "resets", "noShowTeamIds"])
      .where("games.id", "=", id)
      .executeTakeFirst(),
    "game",
  );
  const teamIds = [game.homeTeamId, game.awayTeamId];
  const [members, others] = [await squadsOf(db, teamIds), await othersIn(db, id, teamIds)];
  // Nobody can be checked in any more, and what a closed season shows must not follow today's rosters.
  const squads = game.seasonStatus === "closed" ? [] : members;
  const aliases = aliasesAmong(others);
  const names = new Map([...members, ...others].map(({ userId, displayName }) => [userId, displayName]));

  // A team taken off the fixture keeps its check-in until Start, in case that was the mistake.
  const checkIns = await db
    .selectFrom("checkIns")
    .selectAll()
    .where("gameId", "=", id)
    .where("teamId", "in", teamIds)
    .execute();
  const attendance = attendeesOf(checkIns.map(checkInOfRow), aliases, (userId) => names.get(userId) ?? "");
  const started = game.startedAt !== null;
  const plays = started
    ? await db.selectFrom("plays").selectAll().where("gameId", "=", id).orderBy("seq").execute()
    : [];

  const { leagueName, homeTeamName, awayTeamName, refereeName, matchDayNumber, seasonStatus, minPlayers } =
    game;
  const unversioned = [
    leagueName,
    homeTeamName,
    awayTeamName,
    refereeName,
    matchDayNumber,
    seasonStatus,
    minPlayers,
  ];
  return withTotals({
    ...game,
    rosterStamp: hash("sha256", JSON.stringify([unversioned, squads, aliases]), "base64url").slice(0, 12),
    noShowTeamIds: JSON.parse(game.noShowTeamIds) as string[],
    aliases,
    plays: inGameOrder(plays.map((row) => playOfRow(row, aliases))),
    attendance: started ? inJerseyOrder(attendance) : lineupOf({ attendance, squads }),
    squads,
    stats: [],
  });
}
