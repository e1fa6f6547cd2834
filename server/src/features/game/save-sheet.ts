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

/** Writes the rows that differ between two versions of a sheet. */
export async function saveSheet({ db, now }: Tx, before: Sheet, after: Sheet): Promise<void> {
  const { id, state, startedAt, version, lastChangeId, homeScore, awayScore, forfeitWinnerId, resets } =
    after;
  // Start draws up the roster and a reset clears it. Otherwise rows only come or change.
  const isRedrawn = startedAt !== before.startedAt || resets !== before.resets;
  if (isRedrawn) {
    for (const table of ["plays", "checkIns", "gamePlayers"] as const)
      await db.deleteFrom(table).where("gameId", "=", id).execute();
  }
  const changed = <Row extends object>(rowsOf: (sheet: Sheet) => Row[], key: keyof Row) =>
    changedRows(isRedrawn ? [] : rowsOf(before), rowsOf(after), key);

  for (const walkOn of changed(walkOnRowsOf, "id")) {
    const { numUpdatedRows } = await db
      .updateTable("users")
      .set((eb) => ({
        displayName: walkOn.sameAs ? eb.ref("displayName") : walkOn.displayName,
        sameAs: walkOn.sameAs,
        sameAsSince: walkOn.sameAsSince,
      }))
      .where("id", "=", walkOn.id)
      .where("walkOnGameId", "=", id)
      .executeTakeFirst();
    if (!numUpdatedRows)
      await db
        .insertInto("users")
        .values({ ...walkOn, gender: "other", createdAt: now })
        .execute();
  }
  await putRows(
    db,
    "plays",
    changed(({ plays }) => plays.map((play) => rowOfPlay(id, play)), "seq"),
  );
  await putRows(db, "checkIns", changed(checkInRowsOf, "userId"));
  await putRows(
    db,
    "gamePlayers",
    changed((sheet) => (sheet.startedAt ? lineRowsOf(id, sheet, sheet.stats) : []), "userId"),
  );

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
