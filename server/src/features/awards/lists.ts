import {
  badInput,
  CATEGORIES,
  isSameSlot,
  listForSlot,
  placingOf,
  sameName,
  UNSETTLED_STATES,
  type MvpList,
  type Slot,
} from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { byDisplayName } from "../account/people";
import { selectGames } from "../game/summaries";
import type { SeasonRow } from "../season/seasons";
import { teamNamer } from "../stats/team-names";
import { eligibilityIn } from "./categories";
import { contendersIn } from "./contenders";
import { inFull, selectStanding, withHolderNames } from "./history";

async function numberOfMatchDay(db: Db, seasonId: string, id: string): Promise<number> {
  const day = await db
    .selectFrom("matchDays")
    .select("number")
    .where((eb) => eb.and({ id, seasonId }))
    .executeTakeFirst();
  if (!day) throw badInput("wrong_match_day", "That match day is not in this season.", "matchDayId");
  return day.number;
}

/** Everything that the rule needs to know of a match day, or of the season where there is none. */
export async function factsOf(db: Db, season: SeasonRow, matchDayId: string | null) {
  const { seasonId, leagueCategory } = season;
  return {
    matchDayNumber: matchDayId === null ? null : await numberOfMatchDay(db, seasonId, matchDayId),
    leagueCategory,
    standing: await selectStanding(db, seasonId).execute(),
    unsettledGames: await db
      .selectFrom("games")
      .select("id")
      .where((eb) => eb.and(matchDayId ? { matchDayId } : { seasonId }))
      .where("state", "in", UNSETTLED_STATES)
      .orderBy("startsAt")
      .execute(),
    contenders: await contendersIn(db, { seasonId, matchDayId }, await eligibilityIn(db, season)),
  };
}

/** `limit` cuts short the players and the unsettled games. */
export async function listOf(db: Db, season: SeasonRow, slot: Slot, limit?: number): Promise<MvpList> {
  const facts = await factsOf(db, season, slot.matchDayId);
  const { candidates, ...leftOut } = listForSlot(facts, slot.category);
  const withTeam = await teamNamer(db, season.id);
  const gameIds = facts.unsettledGames.slice(0, limit).map(({ id }) => id);
  const given = facts.standing.find((award) => isSameSlot(award, slot));
  const [award = null] = given
    ? await inFull(selectStanding(db, season.id).where("awards.id", "=", given.id))
    : [];
  const wouldMove = facts.contenders.filter(
    ({ gender, profileGender, deleted }) =>
      !deleted && (gender === slot.category) !== (profileGender === slot.category),
  );
  return {
    ...leftOut,
    provisional: gameIds.length > 0,
    unsettled: facts.unsettledGames.length,
    unsettledGames:
      gameIds.length > 0 ? await selectGames(db).where("games.id", "in", gameIds).execute() : [],
    walkOns: facts.contenders
      .filter(({ walkOn, rating }) => walkOn && rating > 0)
      .sort((a, b) => b.rating - a.rating)
      .map(withTeam),
    categoryChanges: season.status === "closed" ? [] : wouldMove.sort(byDisplayName),
    award,
    listed: candidates.length,
    candidates: candidates
      .slice(0, limit)
      .map(({ player, rank, tieAbove, tieBelow }) =>
        Object.assign(withTeam(player), { rank, tieAbove, tieBelow }),
      ),
  };
}

/** A player's places on the lists, still to be won, that taking this slot would remove them from. */
export async function placesForfeited(db: Db, season: SeasonRow, slot: Slot, userId: string) {
  const places = [];
  for (const matchDayId of new Set([null, slot.matchDayId])) {
    const facts = await factsOf(db, season, matchDayId);
    for (const category of CATEGORIES) {
      if ([slot, ...facts.standing].some((taken) => isSameSlot(taken, { matchDayId, category }))) continue;
      const { candidates } = listForSlot(facts, category);
      const rank = placingOf(candidates, userId)?.rank;
      if (rank)
        places.push({ matchDayNumber: facts.matchDayNumber, category, rank, listed: candidates.length });
    }
  }
  return places;
}

/** The season's other holders who have this player's name, and so may be this player. */
export async function namesakesOf(db: Db, seasonId: string, userId: string) {
  const player = await db
    .selectFrom("seasonTotals")
    .innerJoin("users", "users.id", "seasonTotals.userId")
    .select("displayName")
    .where((eb) => eb.and({ seasonId, userId }))
    .executeTakeFirst();
  const holders = await withHolderNames(selectStanding(db, seasonId).where("userId", "<>", userId)).execute();
  return holders.filter(({ displayName }) => player && sameName(displayName, player.displayName));
}
