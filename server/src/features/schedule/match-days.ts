import {
  conflict,
  fixtureTitle,
  type GameSummary,
  type MatchDayPlan,
  type NumberedDay,
  type ScheduledDay,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";
import { idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { seasonChanged } from "../../platform/live/publish";
import { awardsFollowMoves } from "../awards/follow-games";
import { gameSummaryOf, publishGame, selectGames } from "../game/summaries";
import { actForLeague } from "../recording/record-action";
import type { SeasonRow } from "../season/seasons";
import { moveFixture, refereeCheckFor } from "./fixtures";
import { announceChanges, announceDate } from "./notices";
import { checkPlan, type IdentifiedPlan, type Stored } from "./plan-checks";
import { countGames, withGames } from "./reading";
import type { FixtureChange } from "./wording";

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

async function gamesById(db: Db, ids: string[]): Promise<Map<string, GameSummary>> {
  const games = await selectGames(db).where("games.id", "in", anyOf(ids)).execute();
  return new Map(games.map((game) => [game.id, game]));
}

/** What the plan would replace, with its games locked against their referees. */
async function lockStored({ db, lock }: Tx, plan: IdentifiedPlan): Promise<Stored> {
  const touched = await db
    .selectFrom("games")
    .select("id")
    .where((eb) => eb("matchDayId", "=", plan.id).or("id", "in", anyOf(idsOf(plan.fixtures))))
    .execute();
  await lock("game", idsOf(touched));
  const games = await gamesById(db, idsOf(touched));
  const day = await db.selectFrom("matchDays").selectAll().where("id", "=", plan.id).executeTakeFirst();
  if ([day ?? plan, ...games.values()].some(({ seasonId }) => seasonId !== plan.seasonId)) throw idTaken();
  return { day, games };
}

async function cancelLeftOut(tx: Tx, plan: IdentifiedPlan, stored: Stored, adminId: string): Promise<void> {
  for (const game of stored.games.values()) {
    if (game.state === "cancelled" || plan.fixtures.some(({ id }) => id === game.id)) continue;
    if (game.state !== "scheduled") {
      throw conflict("fixture_played", `${fixtureTitle(game)} is ${game.state}, so it cannot be left out.`);
    }
    await actForLeague(tx, game.id, { kind: "cancel" }, adminId);
  }
}

/** Returns the ids of the games that are new or changed. */
async function saveFixtures(tx: Tx, plan: IdentifiedPlan, stored: Stored): Promise<Set<string>> {
  const placed = plan.fixtures.map(({ revision: _, ...fixture }) => ({
    ...fixture,
    seasonId: plan.seasonId,
    matchDayId: plan.id,
  }));
  const added = placed.filter(({ id }) => !stored.games.has(id));
  if (added.length > 0) await tx.db.insertInto("games").values(added).execute();
  const changed = new Set(idsOf(added));
  for (const [index, fixture] of placed.entries()) {
    const before = stored.games.get(fixture.id);
    if (before && (await moveFixture(tx, before, fixture, `fixtures.${index}.homeTeamId`)))
      changed.add(before.id);
  }
  return changed;
}

/** An MVP list counts a day's games, and breaks ties by their kickoffs. */
const movesStartedGame = ({ before, after }: FixtureChange): boolean =>
  after.startedAt !== null && (before?.startsAt !== after.startsAt || before.matchDayId !== after.matchDayId);

async function tellOfChanges(tx: Tx, season: SeasonRow, day: NumberedDay, changes: FixtureChange[]) {
  for (const { before, after } of changes) if (before) publishGame(tx, after);
  await announceChanges(tx, { ...day, leagueId: season.leagueId, seasonId: season.id }, changes);
  if (changes.some(({ before, after }) => (before?.refereeId ?? null) !== after.refereeId))
    seasonChanged(tx, season, "referees");
}

/** Returns the day with its games in the order of the plan's fixtures. */
export async function saveMatchDay(
  tx: Tx,
  season: SeasonRow,
  sent: MatchDayPlan,
  adminId: string,
): Promise<ScheduledDay> {
  const { seasonId, number, date, id = newId() } = sent;
  const day = { id, seasonId, number, date };
  const fixtures = sent.fixtures.map((fixture) => ({ ...fixture, id: fixture.id ?? newId() }));
  const plan = { ...sent, id, fixtures };
  const stored = await lockStored(tx, plan);
  await checkPlan(tx.db, season, plan, stored);

  // No upsert: another league may have taken the id since it was checked, and that has to clash.
  if (stored.day) await tx.db.updateTable("matchDays").set({ number, date }).where("id", "=", id).execute();
  else await tx.db.insertInto("matchDays").values(day).execute();
  await cancelLeftOut(tx, plan, stored, adminId);
  const changedIds = await saveFixtures(tx, plan, stored);
  const saved = await gamesById(tx.db, idsOf(fixtures));
  const games = fixtures.flatMap((fixture) => saved.get(fixture.id) ?? []);

  const daysLeft = [...stored.games.values()].flatMap((game) =>
    game.matchDayId === id ? [] : game.matchDayId,
  );
  const changes = games
    .filter((game) => changedIds.has(game.id))
    .map((after) => ({ before: stored.games.get(after.id), after }));
  if (changes.some(movesStartedGame)) await awardsFollowMoves(tx, season, [id, ...daysLeft]);

  await tellOfChanges(tx, season, day, changes);
  if (stored.day && stored.day.date !== date)
    await announceDate(tx, { ...day, leagueId: season.leagueId }, date);
  // Whichever day a screen shows, it also lists the others.
  const isWithinDay = stored.day?.number === number && daysLeft.length === 0;
  seasonChanged(tx, season, "schedule", isWithinDay ? { matchDayId: id } : {});
  return withGames(day, games);
}

export async function assignReferee(
  tx: Tx,
  season: SeasonRow,
  gameId: string,
  refereeId: string | null,
): Promise<GameSummary> {
  await tx.lock("game", gameId);
  const before = await gameSummaryOf(tx.db, gameId);
  (await refereeCheckFor(tx.db, season))(refereeId, before, "refereeId");
  if (!(await moveFixture(tx, before, { ...before, refereeId }))) return before;
  const after = await gameSummaryOf(tx.db, gameId);
  const { matchDayId, matchDayNumber } = after;
  await tellOfChanges(tx, season, { id: matchDayId, number: matchDayNumber }, [{ before, after }]);
  seasonChanged(tx, season, "schedule", { matchDayId });
  return after;
}

/** A day that is already gone is no error, so that a retry succeeds. */
export async function deleteMatchDay(tx: Tx, season: SeasonRow, matchDayId: string): Promise<void> {
  const { db } = tx;
  const within = { seasonId: season.id, matchDayId };
  if ((await countGames(db, within)) > 0)
    throw conflict("match_day_in_use", "This match day has games on record, so it cannot be deleted.");
  const awards = db.selectFrom("awards").select("id");
  if (await awards.where((eb) => eb.and(within)).executeTakeFirst())
    throw conflict("match_day_in_use", "This match day has awards on record, so it cannot be deleted.");
  await db.deleteFrom("matchDays").where("id", "=", matchDayId).where("seasonId", "=", season.id).execute();
  seasonChanged(tx, season, "schedule");
}
