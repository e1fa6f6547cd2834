import { checkInsOf, isSettled, unnamedWalkOn, type Sheet } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { flag } from "../../platform/database/tables";
import { putRows } from "./put-rows";
import { checkInRowsOf, lineRowsOf, rowOfPlay } from "./rows";

function changedRows<Row extends object>(
  before: readonly Row[],
  after: readonly Row[],
  key: keyof Row,
): Row[] {
  const stored = new Map(before.map((row) => [row[key], row]));
  const columns = Object.keys(after[0] ?? {}) as (keyof Row)[];
  return after.filter((row) => {
    const old = stored.get(row[key]);
    return !old || columns.some((column) => old[column] !== row[column]);
  });
}

/** A walk-on is a player like any other, and so has a row of their own. */
const walkOnRowsOf = ({ id, attendance, aliases }: Sheet) =>
  attendance
    .filter((player) => player.walkOn || player.records)
    .flatMap((player) =>
      checkInsOf(player)
        .filter(({ walkOn }) => walkOn)
        .map(({ userId, jersey }) => {
          const { sameAs = null, since = null } = aliases.find((alias) => alias.userId === userId) ?? {};
          const displayName = sameAs ? unnamedWalkOn(jersey) : player.displayName;
          return { id: userId, displayName, walkOnGameId: id, sameAs, sameAsSince: since };
        }),
    );

async function saveWalkOn({ db, now }: Tx, walkOn: ReturnType<typeof walkOnRowsOf>[number]): Promise<void> {
  const { id, walkOnGameId, displayName, sameAs, sameAsSince } = walkOn;
  const { numUpdatedRows } = await db
    .updateTable("users")
    .set(sameAs ? { sameAs, sameAsSince } : { displayName })
    .where("id", "=", id)
    .where("walkOnGameId", "=", walkOnGameId)
    .executeTakeFirst();
  if (!numUpdatedRows)
    await db
      .insertInto("users")
      .values({ ...walkOn, gender: "other", createdAt: now })
      .execute();
}

async function saveRows(tx: Tx, before: Sheet, after: Sheet): Promise<void> {
  const [{ db }, { id }] = [tx, after];
  const changed = <Row extends object>(rowsOf: (sheet: Sheet) => Row[], key: keyof Row) =>
    changedRows(rowsOf(before), rowsOf(after), key);

  // A sheet is never changed in place, so what is the same object in both needs no comparing.
  if (after.attendance !== before.attendance) {
    for (const walkOn of changed(walkOnRowsOf, "id")) await saveWalkOn(tx, walkOn);
    await putRows(db, "checkIns", changed(checkInRowsOf, "userId"));
  }
  const untouched = new Set(before.plays);
  const plays = after.plays.filter((play) => !untouched.has(play)).map((play) => rowOfPlay(id, play));
  await putRows(db, "plays", plays);
  if (after.startedAt !== null)
    await putRows(
      db,
      "gamePlayers",
      changed((sheet) => lineRowsOf(id, sheet, sheet.stats), "userId"),
    );
}

/** Writes the rows that differ between two versions of a sheet. */
export async function saveSheet(tx: Tx, before: Sheet, after: Sheet): Promise<void> {
  const { db } = tx;
  const { id, state, startedAt, version, lastChangeId, homeScore, awayScore, forfeitWinnerId, resets } =
    after;
  // Start draws up the roster and a reset clears it. Otherwise rows only come or change.
  const isRedrawn = startedAt !== before.startedAt || resets !== before.resets;
  if (isRedrawn) {
    for (const table of ["plays", "checkIns", "gamePlayers"] as const)
      await db.deleteFrom(table).where("gameId", "=", id).execute();
  }
  await saveRows(tx, isRedrawn ? { ...before, plays: [], attendance: [] } : before, after);

  const noShowTeamIds = JSON.stringify(after.noShowTeamIds);
  const isMovedOn = isRedrawn || state !== before.state || forfeitWinnerId !== before.forfeitWinnerId;
  // A reopened game goes on counting for awards until it is settled again, or reset.
  const counting = (isSettled(state) || isRedrawn) && { countsForAwards: flag(state === "final") };
  await db
    .updateTable("games")
    .set({
      version,
      lastChangeId,
      homeScore,
      awayScore,
      noShowTeamIds,
      ...(isMovedOn && { state, startedAt, forfeitWinnerId, resets, ...counting }),
    })
    .where("id", "=", id)
    .execute();
}
