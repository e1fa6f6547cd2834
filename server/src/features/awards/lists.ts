import {
  badInput,
  CATEGORIES,
  fitsCategory,
  groupBy,
  isSameSlot,
  isSettled,
  listForSlot,
  UNSETTLED_STATES,
  type Category,
  type Slot,
  type SlotOverview,
} from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { selectGames } from "../game/summaries";
import { matchDayRows } from "../season/match-days";
import type { SeasonRow } from "../season/seasons";
import { playerSums } from "../stats/player-sums";
import { standingAwardsOf } from "./history";

async function numberOfMatchDay(db: Db, seasonId: string, matchDayId: string): Promise<number> {
  const day = (await matchDayRows(db, seasonId)).find(({ id }) => id === matchDayId);
  if (!day) throw badInput("wrong_match_day", "That match day is not in this season.", "matchDayId");
  return day.number;
}

/** Everything that the rule needs to know of a match day, or of the season where there is none. */
export async function factsOf(db: Db, season: SeasonRow, matchDayId: string | null) {
  return {
    matchDayNumber: matchDayId === null ? null : await numberOfMatchDay(db, season.id, matchDayId),
    leagueCategory: season.leagueCategory,
    standing: await standingAwardsOf(db, season.id),
    unsettledGames: await selectGames(db)
      .where(matchDayId ? "matchDayId" : "games.seasonId", "=", matchDayId ?? season.id)
      .where("state", "in", UNSETTLED_STATES)
      .execute(),
    contenders: await playerSums(db, { seasonId: season.id, matchDayId }),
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
      const rank = candidates.find((candidate) => candidate.userId === userId)?.rank;
      if (rank)
        places.push({ matchDayNumber: facts.matchDayNumber, category, rank, listed: candidates.length });
    }
  }
  return places;
}

/** For each match day, the genders among those who played in it and can still win. */
function gendersInPlay(db: Db, seasonId: string, holderIds: string[]) {
  const hasPlayerOf = (gender: "men" | "women" | "other") =>
    db
      .selectFrom("games")
      .select(({ val }) => ["matchDayId", val(gender).as("gender")])
      .distinct()
      .where("seasonId", "=", seasonId)
      .where("state", "=", "final")
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("gamePlayers")
            .innerJoin("users", "users.id", "gamePlayers.userId")
            .select("userId")
            .whereRef("gameId", "=", "games.id")
            .where("present", "=", 1)
            .where("gender", "=", gender)
            .where("deletedAt", "is", null)
            .where("userId", "not in", anyOf(holderIds)),
        ),
      );
  return hasPlayerOf("men").unionAll(hasPlayerOf("women")).unionAll(hasPlayerOf("other")).execute();
}

export async function slotsOf(db: Db, season: SeasonRow): Promise<SlotOverview[]> {
  const { leagueCategory } = season;
  const standing = await standingAwardsOf(db, season.id);
  const inPlay = await gendersInPlay(
    db,
    season.id,
    standing.map(({ userId }) => userId),
  );
  const games = await db
    .selectFrom("games")
    .select(["matchDayId", "state"])
    .where("seasonId", "=", season.id)
    .execute();
  const [gamesByDay, inPlayByDay] = [
    groupBy(games, (game) => game.matchDayId),
    groupBy(inPlay, (row) => row.matchDayId),
  ];
  const anyFits = (players: typeof inPlay, category: Category) =>
    players.some(({ gender }) => fitsCategory({ gender, deleted: false }, category, leagueCategory));

  // A women's league is not asked for a men's MVP each week, unless a man has played in it.
  const categories = CATEGORIES.filter(
    (category) =>
      leagueCategory === "mixed" ||
      leagueCategory === category ||
      anyFits(inPlay, category) ||
      standing.some((award) => award.category === category),
  );

  const scopes = [...(await matchDayRows(db, season.id)), { id: null, number: null }];
  return scopes.flatMap(({ id: matchDayId, number: matchDayNumber }) => {
    const scopeGames = matchDayId === null ? games : (gamesByDay.get(matchDayId) ?? []);
    const players = matchDayId === null ? inPlay : (inPlayByDay.get(matchDayId) ?? []);
    const waiting = scopeGames.length === 0 || scopeGames.some(({ state }) => !isSettled(state));
    return categories.map((category) => {
      const award = standing.find((given) => isSameSlot(given, { matchDayId, category })) ?? null;
      const status = award ? "given" : waiting ? "waiting" : anyFits(players, category) ? "open" : "empty";
      return { matchDayId, matchDayNumber, category, status, award } as const;
    });
  });
}
