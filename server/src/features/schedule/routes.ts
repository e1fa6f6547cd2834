import { endpoints } from "@flag-league/domain";
import { gameSummaryOf } from "../game/summaries";
import type { Router } from "../../platform/http/router";
import { seasonForMember, seasonToChange } from "../season/seasons";
import { moveFixture, refereeCheckFor, warningsFor } from "./fixtures";
import { gamesOfSeason, saveMatchDay, scheduleOf } from "./match-days";
import { storedRevisionOf } from "./revision";

export function scheduleRoutes({ route, store }: Router): void {
  route(endpoints.matchDays, async ({ actor, query }) => {
    await seasonForMember(store.db, actor, query.seasonId);
    return { matchDays: await scheduleOf(store.db, query.seasonId) };
  });

  route(endpoints.saveMatchDay, ({ actor, body }) =>
    store.write(async (tx) => {
      const season = await seasonToChange(tx, actor, body.seasonId);
      const { fixtures, ...day } = await saveMatchDay(tx, season, body);
      const games = await gamesOfSeason(tx.db, season.id);
      const saved = fixtures.flatMap(({ id }) => games.find((game) => game.id === id) ?? []);
      return {
        ...day,
        revision: storedRevisionOf(day, saved),
        games: saved,
        warnings: warningsFor(season, games, (game) => game.matchDayId === day.id),
      };
    }),
  );

  route(endpoints.assignReferee, ({ actor, params: { id }, body: { refereeId } }) =>
    store.write(async (tx) => {
      const { db } = tx;
      const { seasonId } = await gameSummaryOf(db, id);
      const season = await seasonToChange(tx, actor, seasonId);
      await tx.lock("game", id);
      const game = await gameSummaryOf(db, id);
      (await refereeCheckFor(db, season))(refereeId, game, "refereeId");
      await moveFixture(tx, game, { ...game, refereeId });
      return { warnings: warningsFor(season, await gamesOfSeason(db, seasonId), (other) => other.id === id) };
    }),
  );
}
