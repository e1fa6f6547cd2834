import {
  checkInsOf,
  isSettled,
  playersOf,
  unnamedWalkOn,
  type CountedGame,
  type Play,
  type Sheet,
} from "@flag-league/domain";
import { fixedSql } from "../../platform/database/fixed-sql";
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

/** A sheet is never changed in place, so what is the same object in two of them needs no comparing. */
function onlyIn<Item>(items: readonly Item[], others: readonly Item[]): Item[] {
  if (items === others) return [];
  const shared = new Set(others);
  return items.filter((item) => !shared.has(item));
}

/** As much of the game as its changed lines need. A line follows from the state, a check-in and its player's plays. */
function partTouched(before: Sheet, after: Sheet, written: readonly Play[]): CountedGame {
  if (after.state !== before.state) return after;
  const replaced = written.flatMap(({ seq }) => before.plays.find((play) => play.seq === seq) ?? []);
  const userIds = new Set([...written, ...replaced].flatMap(playersOf));
  for (const { userId } of onlyIn(after.attendance, before.attendance)) userIds.add(userId);
  return {
    state: after.state,
    attendance: after.attendance.filter(({ userId }) => userIds.has(userId)),
    plays: after.plays.filter((play) => playersOf(play).some((userId) => userId && userIds.has(userId))),
  };
}

async function saveRows(tx: Tx, before: Sheet, after: Sheet): Promise<void> {
  const [{ db }, { id }] = [tx, after];
  const changed = <Row extends object>(rowsOf: (sheet: Sheet) => Row[], key: keyof Row) =>
    changedRows(rowsOf(before), rowsOf(after), key);

  if (after.attendance !== before.attendance) {
    for (const walkOn of changed(walkOnRowsOf, "id")) await saveWalkOn(tx, walkOn);
    await putRows(db, "checkIns", changed(checkInRowsOf, "userId"));
  }
  const plays = onlyIn(after.plays, before.plays);
  await putRows(
    db,
    "plays",
    plays.map((play) => rowOfPlay(id, play)),
  );
  if (after.startedAt !== null)
    await putRows(db, "gamePlayers", lineRowsOf(id, partTouched(before, after, plays)));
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

  await fixedSql(db)`
    update games set version = ${version}, "lastChangeId" = ${lastChangeId}, "homeScore" = ${homeScore},
      "awayScore" = ${awayScore}, "noShowTeamIds" = ${JSON.stringify(after.noShowTeamIds)}
    where id = ${id}`;
  if (!isRedrawn && state === before.state && forfeitWinnerId === before.forfeitWinnerId) return;

  // A reopened game goes on counting for awards until it is settled again, or reset.
  const counting = (isSettled(state) || isRedrawn) && { countsForAwards: flag(state === "final") };
  await db
    .updateTable("games")
    .set({ state, startedAt, forfeitWinnerId, resets, ...counting })
    .where("id", "=", id)
    .execute();
}
