import { groupBy, type JoinedRecord, type TeamWalkOn } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { selectGames } from "../game/summaries";
import { isActive, type PlacesBefore } from "../identity/roster-places";

/** Which of a team's records the reader may change: its listed players, and the walk-ons of these seasons. */
export type Reach = { teamId: string; mayList: boolean; seasonIds: readonly string[] };

async function walkOnsIn(db: Db, { teamId, seasonIds }: Reach) {
  const rows = await db
    .selectFrom("games")
    .innerJoin("users", "users.walkOnGameId", "games.id")
    .innerJoin("checkIns", (join) =>
      join.onRef("checkIns.gameId", "=", "games.id").onRef("checkIns.userId", "=", "users.id"),
    )
    .select(["userId", "displayName", "sameAs", "gameId", "jersey", "present"])
    .where("seasonId", "in", anyOf(seasonIds))
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .where("teamId", "=", teamId)
    .orderBy("jersey")
    .execute();
  const byGame = groupBy(rows, ({ gameId }) => gameId);
  const games = await selectGames(db)
    .where("games.id", "in", anyOf([...byGame.keys()]))
    .execute();
  return games.reverse().flatMap((game) => (byGame.get(game.id) ?? []).map((row) => ({ ...row, game })));
}

type WalkOns = Awaited<ReturnType<typeof walkOnsIn>>;

/** Nobody is asked about a walk-on who was marked absent, or whose game gave no stats. */
async function stillToName(db: Db, teamId: string, walkOns: WalkOns): Promise<TeamWalkOn[]> {
  const unnamed = walkOns.filter(
    ({ sameAs, present, game }) =>
      !sameAs && present && game.state !== "cancelled" && game.state !== "forfeit",
  );
  const present = await db
    .selectFrom("gamePlayers")
    .select(["gameId", "userId"])
    .where("gameId", "in", anyOf(unnamed.map(({ gameId }) => gameId)))
    .where((eb) => eb.and({ teamId, present: 1 }))
    .orderBy("userId")
    .execute();
  const presentIn = groupBy(present, ({ gameId }) => gameId);
  return unnamed.map((walkOn) => ({
    ...walkOn,
    presentIds: (presentIn.get(walkOn.gameId) ?? []).map(({ userId }) => userId),
  }));
}

async function joinsIn(db: Db, { teamId, mayList }: Reach, walkOns: WalkOns): Promise<JoinedRecord[]> {
  const rows = await db
    .selectFrom("playerJoins")
    .innerJoin("users as first", "first.id", "playerJoins.firstId")
    .innerJoin("users as person", "person.id", "first.sameAs")
    .select(["firstId as userId", "first.displayName", "places"])
    .select(["person.id as personId", "person.displayName as personName"])
    .where("teamId", "=", teamId)
    .orderBy("number", "desc")
    .execute();
  return rows.flatMap(({ userId, displayName, places, personId, personName }, place): JoinedRecord[] => {
    const sameAs = { userId: personId, displayName: personName };
    const walkOn = walkOns.find((other) => other.userId === userId);
    if (walkOn) return [{ ...walkOn, sameAs, broughtOnRoster: false }];
    if (!places || !mayList) return [];
    const { first, second } = JSON.parse(places) as PlacesBefore;
    const isJoinedAgain = rows.slice(0, place).some((later) => later.places && later.personId === personId);
    const broughtOnRoster = !isActive(second) && !isJoinedAgain;
    return [{ userId, displayName, jersey: first.jersey, game: null, sameAs, broughtOnRoster }];
  });
}

export async function recordsWithin(db: Db, reach: Reach) {
  const walkOns = await walkOnsIn(db, reach);
  return { walkOns: await stillToName(db, reach.teamId, walkOns), joins: await joinsIn(db, reach, walkOns) };
}
