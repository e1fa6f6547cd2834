import {
  firstPlayTimes,
  isSettled,
  NO_STATS,
  STAT_NAMES,
  type Attendee,
  type Play,
  type Sheet,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { flag, type Db, type Tables } from "../../platform/database/tables";

type PlayerRow = Tables["gamePlayers"];

const PLAYER_COLUMNS = [
  "teamId",
  "jersey",
  "present",
  "named",
  ...STAT_NAMES,
  "rating",
  "firstPlayAt",
] as const;
const PLAY_COLUMNS = [
  "clientId",
  "type",
  "teamId",
  "firstPlayerId",
  "secondPlayerId",
  "points",
  "undone",
  "createdBy",
  "createdAt",
] as const;

const only = <Row, Column extends keyof Row>(row: Row, columns: readonly Column[]) =>
  Object.fromEntries(columns.map((column) => [column, row[column]])) as Pick<Row, Column>;

const putPlayer = (db: Db, row: PlayerRow) =>
  db
    .insertInto("gamePlayers")
    .values(only(row, ["gameId", "userId", ...PLAYER_COLUMNS]))
    .onConflict((clash) => clash.columns(["gameId", "userId"]).doUpdateSet(only(row, PLAYER_COLUMNS)))
    .execute();

const putPlay = (db: Db, row: Tables["plays"]) =>
  db
    .insertInto("plays")
    .values(only(row, ["gameId", "seq", ...PLAY_COLUMNS]))
    .onConflict((clash) =>
      clash.columns(["gameId", "seq"]).doUpdateSet(only(row, ["firstPlayerId", "secondPlayerId", "undone"])),
    )
    .execute();

const putScore = (db: Db, game: Sheet) =>
  db
    .updateTable("games")
    .set(only(game, ["version", "homeScore", "awayScore"]))
    .where("id", "=", game.id)
    .execute();

function savePlay(db: Db, gameId: string, play: Play): Promise<unknown> {
  const { seq, clientId, type, teamId, points, createdBy, createdAt } = play;
  const [firstPlayerId = null, secondPlayerId = null] = play.playerIds;
  return putPlay(db, {
    gameId,
    seq,
    clientId,
    type,
    teamId,
    firstPlayerId,
    secondPlayerId,
    points,
    undone: flag(play.undone),
    createdBy,
    createdAt,
  });
}

async function savePlayers(db: Db, sheet: Sheet, players: readonly Attendee[]): Promise<void> {
  const firstPlays = firstPlayTimes(sheet.plays);
  // Until Start, only those who were checked in or out are stored; the rest are read from the rosters.
  for (const { userId, teamId, jersey, present, named } of players.filter(
    (player) => player.named || sheet.startedAt !== null,
  )) {
    const { td, xp, int, flagPulls, sacks, completions, rating } =
      sheet.stats.find((line) => line.userId === userId) ?? NO_STATS;
    const firstPlayAt = firstPlays.get(userId) ?? null;
    await putPlayer(db, {
      gameId: sheet.id,
      userId,
      teamId,
      jersey,
      present: flag(present),
      named: flag(named),
      td,
      xp,
      int,
      flagPulls,
      sacks,
      completions,
      rating,
      firstPlayAt,
    });
  }
}

/** Writes what differs between two versions of a sheet. What an action leaves alone is the same object in both. */
export async function saveSheet({ db, now }: Tx, before: Sheet, after: Sheet): Promise<void> {
  const involved = new Set<string>();
  for (const play of after.plays.filter((candidate, index) => candidate !== before.plays[index])) {
    await savePlay(db, after.id, play);
    for (const userId of [...play.playerIds, ...(before.plays[play.seq - 1]?.playerIds ?? [])])
      involved.add(userId);
  }

  const { id, state, startedAt, forfeitWinnerId } = after;
  const stateChanged = state !== before.state;
  const isAffected = (player: Attendee) =>
    stateChanged || involved.has(player.userId) || !before.attendance.includes(player);
  await savePlayers(db, after, after.attendance.filter(isAffected));
  await putScore(db, after);

  if (!stateChanged) return;
  const submittedAt = state === "submitted" ? now : null;
  const counting = isSettled(state) && { countsForAwards: flag(state === "final") };
  await db
    .updateTable("games")
    .set({ state, startedAt, forfeitWinnerId, submittedAt, ...counting })
    .where("id", "=", id)
    .execute();
}
