import {
  CATEGORIES,
  fitsCategory,
  groupBy,
  isSettled,
  type Category,
  type Gender,
} from "@flag-league/domain";
import { sql } from "kysely";
import { anyOf, type Db } from "../../platform/database/tables";
import { matchDayRows } from "../season/match-days";
import type { SeasonRow } from "../season/seasons";
import { eligibilityIn } from "./categories";
import { inFull, selectStanding } from "./history";

type InPlay = { matchDayId: string; gender: Gender };

/** For each match day, the categories of those who played in it and can still win. */
async function gendersInPlay(db: Db, season: SeasonRow, holderIds: ReadonlySet<string>): Promise<InPlay[]> {
  const free = [...(await eligibilityIn(db, season))].filter(
    ([userId, { deleted }]) => !deleted && !holderIds.has(userId),
  );
  const inPlay = [];
  for (const [gender, players] of groupBy(free, ([, player]) => player.gender)) {
    const days = await db
      .selectFrom("matchDays")
      .select("id")
      .where("seasonId", "=", season.id)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("games")
            .crossJoin("gamePlayers")
            .select("userId")
            .whereRef("matchDayId", "=", "matchDays.id")
            .whereRef("gameId", "=", "games.id")
            .where((eb) => eb.and({ state: "final", present: 1 }))
            // As an expression, so that a game's few lines are looked up in the long list, and not the reverse.
            .where(
              sql`"userId" || ''`,
              "in",
              players.map(([userId]) => userId),
            ),
        ),
      )
      .execute();
    inPlay.push(...days.map(({ id }) => ({ matchDayId: id, gender })));
  }
  return inPlay;
}

/** With a limit: that many match days, from the latest under way backwards, and then those to come. */
export async function slotsOf(db: Db, season: SeasonRow, limit?: number) {
  const { seasonId, leagueCategory } = season;
  const standing = await selectStanding(db, seasonId).execute();
  const inPlay = await gendersInPlay(db, season, new Set(standing.map(({ userId }) => userId)));
  const states = await db
    .selectFrom("games")
    .select(["matchDayId", "state"])
    .distinct()
    .where("seasonId", "=", seasonId)
    .execute();
  const inScopeOf = <Row extends { matchDayId: string }>(rows: Row[]) => {
    const byDay = groupBy(rows, ({ matchDayId }) => matchDayId);
    return (matchDayId: string | null) => (matchDayId === null ? rows : (byDay.get(matchDayId) ?? []));
  };
  const [statesIn, inPlayIn] = [inScopeOf(states), inScopeOf(inPlay)];
  const anyFits = (matchDayId: string | null, category: Category) =>
    inPlayIn(matchDayId).some(({ gender }) => fitsCategory(gender, category, leagueCategory));

  // A women's league is not asked for a men's MVP each week, unless a man has played in it.
  const categories = CATEGORIES.filter(
    (category) =>
      leagueCategory === "mixed" ||
      leagueCategory === category ||
      anyFits(null, category) ||
      standing.some((award) => award.category === category),
  );
  const awardsByDay = groupBy(standing, ({ matchDayId }) => matchDayId);
  const slotsIn = (days: { id: string; number: number }[]) =>
    [...days, { id: null, number: null }].flatMap(({ id: matchDayId, number: matchDayNumber }) => {
      const games = statesIn(matchDayId);
      const waiting = games.length === 0 || games.some(({ state }) => !isSettled(state));
      return categories.map((category) => {
        const awardId = awardsByDay.get(matchDayId)?.find((award) => award.category === category)?.id;
        const ungiven = waiting ? "waiting" : anyFits(matchDayId, category) ? "open" : "empty";
        return {
          matchDayId,
          matchDayNumber,
          category,
          status: awardId ? "given" : ungiven,
          awardId,
        } as const;
      });
    });

  const days = await matchDayRows(db, seasonId);
  const begun = groupBy(days, ({ id }) =>
    statesIn(id).some(({ state }) => state !== "scheduled" && state !== "cancelled"),
  );
  const latestFirst = [...(begun.get(true) ?? []).reverse(), ...(begun.get(false) ?? [])];
  const all = slotsIn(days);
  const shown = limit ? slotsIn(latestFirst.slice(0, limit)) : all;
  const awardIds = anyOf(shown.flatMap(({ awardId }) => awardId ?? []));
  const awards = await inFull(selectStanding(db, seasonId).where("awards.id", "in", awardIds));
  const awardsById = new Map(awards.map((award) => [award.id, award]));
  return {
    slots: shown.map(({ awardId = "", ...slot }) => ({ ...slot, award: awardsById.get(awardId) ?? null })),
    matchDays: days,
    open: all.filter(({ status }) => status === "open").length,
  };
}
