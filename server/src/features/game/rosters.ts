import { hash } from "node:crypto";
import { groupBy, type Alias, type GameSummary, type Sheet } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";

type Joinable = { userId: string; sameAs: string | null; sameAsSince: string | null };

export const aliasesAmong = (people: readonly Joinable[]): Alias[] =>
  people.flatMap(({ userId, sameAs, sameAsSince }) =>
    sameAs ? { userId, sameAs, since: sameAsSince ?? "" } : [],
  );

async function squadsOf(db: Db, teamIds: readonly string[]): Promise<Sheet["squads"]> {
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

/** Whom the squads leave out: the games' walk-ons, and every id that has been joined to one of the teams' players. */
function othersIn(db: Db, gameIds: readonly string[], teamIds: readonly string[]) {
  const people = db
    .selectFrom("users")
    .select(["id as userId", "displayName", "sameAs", "sameAsSince", "walkOnGameId"]);
  const playerIds = db.selectFrom("rosterEntries").select("userId").where("teamId", "in", teamIds);
  return people
    .where("walkOnGameId", "in", gameIds)
    .unionAll(people.where("sameAs", "in", playerIds).where("walkOnGameId", "is", null))
    .orderBy("userId")
    .execute();
}

type Fixture = GameSummary & Pick<Sheet, "seasonStatus" | "minPlayers">;

function rosterStampOf(game: Fixture, squads: Sheet["squads"], aliases: Alias[]): string {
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
  return hash("sha256", JSON.stringify([unversioned, squads, aliases]), "base64url").slice(0, 12);
}

/** Reads each team once, and returns what changes on one of these games' sheets with no new version. */
export async function rostersOf(db: Db, games: readonly Fixture[]) {
  const teamIds = anyOf([...new Set(games.flatMap((game) => [game.homeTeamId, game.awayTeamId]))]);
  const allMembers = await squadsOf(db, teamIds);
  const allOthers = await othersIn(db, anyOf(games.map(({ id }) => id)), teamIds);

  return (game: Fixture) => {
    const members = allMembers.filter(
      ({ teamId }) => teamId === game.homeTeamId || teamId === game.awayTeamId,
    );
    const others = allOthers.filter(({ walkOnGameId, sameAs }) =>
      walkOnGameId ? walkOnGameId === game.id : members.some(({ userId }) => userId === sameAs),
    );
    // Nobody can be checked in any more, and what a closed season shows must not follow today's rosters.
    const squads = game.seasonStatus === "closed" ? [] : members;
    const aliases = aliasesAmong(others);
    return {
      squads,
      aliases,
      people: [...members, ...others],
      rosterStamp: rosterStampOf(game, squads, aliases),
    };
  };
}
