import {
  attendeesOf,
  groupBy,
  inGameOrder,
  inJerseyOrder,
  lineupOf,
  withTotals,
  type Sheet,
} from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { rostersOf } from "./rosters";
import { checkInOfRow, playOfRow } from "./rows";
import { selectGames } from "./summaries";

/** In the order asked for. */
async function gameRows(db: Db, ids: readonly string[]) {
  const games = await selectGames(db)
    .select(["seasons.status as seasonStatus", "leagueMinPlayers as minPlayers", "forfeitWinnerId"])
    .select(["lastChangeId", "resets", "noShowTeamIds"])
    .where("games.id", "in", anyOf(ids))
    .execute();
  return ids.flatMap((id) => games.find((game) => game.id === id) ?? []);
}

/** Call it in a snapshot or with the games locked, so that the plays belong to the version. */
export async function loadSheets(db: Db, ids: readonly string[]): Promise<Sheet[]> {
  const games = await gameRows(db, ids);
  if (games.length === 0) return [];
  const rosterOf = await rostersOf(db, games);
  const checkIns = await db.selectFrom("checkIns").selectAll().where("gameId", "in", ids).execute();
  const plays = await db
    .selectFrom("plays")
    .selectAll()
    .where("gameId", "in", ids)
    .orderBy("gameId")
    .orderBy("seq")
    .execute();
  const [checkInsIn, playsIn] = [groupBy(checkIns, (row) => row.gameId), groupBy(plays, (row) => row.gameId)];

  return games.map((game) => {
    const { squads, aliases, people, rosterStamp } = rosterOf(game);
    const names = new Map(people.map(({ userId, displayName }) => [userId, displayName]));
    // A team taken off the fixture keeps its check-in until Start, in case that was the mistake.
    const own = (checkInsIn.get(game.id) ?? []).filter(
      ({ teamId }) => teamId === game.homeTeamId || teamId === game.awayTeamId,
    );
    const attendance = attendeesOf(own.map(checkInOfRow), aliases, (userId) => names.get(userId) ?? "");
    return withTotals({
      ...game,
      rosterStamp,
      noShowTeamIds: JSON.parse(game.noShowTeamIds) as string[],
      aliases,
      plays: inGameOrder((playsIn.get(game.id) ?? []).map((row) => playOfRow(row, aliases))),
      attendance: game.startedAt === null ? lineupOf({ attendance, squads }) : inJerseyOrder(attendance),
      squads,
      stats: [],
    });
  });
}

export const loadSheet = async (db: Db, id: string): Promise<Sheet> =>
  found((await loadSheets(db, [id]))[0], "game");

/** What `stampOf` needs of these games' sheets, without their check-ins and plays. */
export async function loadStamps(db: Db, ids: readonly string[]) {
  const games = await gameRows(db, ids);
  const rosterOf = await rostersOf(db, games);
  return games.map((game) => {
    const { id, version, lastChangeId } = game;
    return { id, version, lastChangeId, rosterStamp: rosterOf(game).rosterStamp };
  });
}
