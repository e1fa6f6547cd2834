import { firstPlayTimes, isSettled, NO_STATS, type Play, type Sheet } from "@flag-league/domain";
import type { Tx } from "../database/store";
import { flag, type Db, type Tables } from "../database/tables";

type PlayerRow = Tables["gamePlayers"];

/** Until Start, only those who were checked in or out are stored; the rest are read from the rosters. */
function playerRowsOf(sheet: Sheet): PlayerRow[] {
  const stats = new Map(sheet.stats.map((line) => [line.userId, line]));
  const firstPlays = firstPlayTimes(sheet.plays);
  return sheet.attendance
    .filter(({ named }) => named || sheet.startedAt !== null)
    .map(({ userId, teamId, jersey, present, named }) => {
      const { td, xp, int, flagPulls, sacks, completions, rating } = stats.get(userId) ?? NO_STATS;
      const firstPlayAt = firstPlays.get(userId) ?? null;
      const marks = { present: flag(present), named: flag(named) };
      return {
        gameId: sheet.id,
        userId,
        teamId,
        jersey,
        ...marks,
        td,
        xp,
        int,
        flagPulls,
        sacks,
        completions,
        rating,
        firstPlayAt,
      };
    });
}

async function savePlayers(db: Db, before: Sheet, after: Sheet): Promise<void> {
  const stored = new Map(playerRowsOf(before).map((row) => [row.userId, row]));
  const added: PlayerRow[] = [];
  for (const row of playerRowsOf(after)) {
    const old = stored.get(row.userId);
    if (!old) {
      added.push(row);
      continue;
    }
    // A jersey read before Start is the roster's, which may no longer be the stored one.
    const fixesJersey = before.startedAt !== after.startedAt;
    const changed = Object.entries(row).filter(
      ([column, value]) => old[column as keyof PlayerRow] !== value || (fixesJersey && column === "jersey"),
    );
    if (changed.length === 0) continue;
    await db
      .updateTable("gamePlayers")
      .set(Object.fromEntries(changed))
      .where("gameId", "=", row.gameId)
      .where("userId", "=", row.userId)
      .execute();
  }
  if (added.length > 0) await db.insertInto("gamePlayers").values(added).execute();
}

async function savePlay(db: Db, gameId: string, play: Play, isNew: boolean): Promise<void> {
  const { seq, clientId, type, teamId, points, createdBy, createdAt, playerIds, undone } = play;
  const changeable = {
    firstPlayerId: playerIds[0] ?? null,
    secondPlayerId: playerIds[1] ?? null,
    undone: flag(undone),
  };
  if (isNew) {
    await db
      .insertInto("plays")
      .values({ gameId, seq, clientId, type, teamId, points, createdBy, createdAt, ...changeable })
      .execute();
  } else {
    await db
      .updateTable("plays")
      .set(changeable)
      .where("gameId", "=", gameId)
      .where("seq", "=", seq)
      .execute();
  }
}

/** Writes what differs between two versions of a sheet: its plays, its players' lines, its score and state. */
export async function saveSheet({ db, now }: Tx, before: Sheet, after: Sheet): Promise<void> {
  for (const [index, play] of after.plays.entries()) {
    if (play !== before.plays[index]) await savePlay(db, after.id, play, index >= before.plays.length);
  }
  await savePlayers(db, before, after);

  const { version, homeScore, awayScore, state, startedAt, forfeitWinnerId } = after;
  const stateColumns = state !== before.state && {
    state,
    startedAt,
    forfeitWinnerId,
    submittedAt: state === "submitted" ? now : null,
    ...(isSettled(state) && { countsForAwards: flag(state === "final") }),
  };
  await db
    .updateTable("games")
    .set({ version, homeScore, awayScore, ...stateColumns })
    .where("id", "=", after.id)
    .execute();
}
