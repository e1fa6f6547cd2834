import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { gameSummaryOf } from "../game/summaries";
import { seasonForAdmin, seasonForMember, seasonToChange } from "../season/seasons";
import { warningsFor } from "./fixtures";
import { assignReferee, deleteMatchDay, saveMatchDay } from "./match-days";
import { dayToEdit, dayToShow, firstGames, wholeSchedule } from "./reading";
import { gameRevisionOf } from "./revision";

export function scheduleRoutes({ route, store }: Router): void {
  route(endpoints.matchDays, async ({ actor, query }) => {
    await seasonForMember(store.db, actor, query.seasonId);
    return { matchDays: await wholeSchedule(store.db, query.seasonId) };
  });

  route(endpoints.schedule, async ({ actor, query }) => {
    await seasonForMember(store.db, actor, query.seasonId);
    return dayToShow(store.db, query, query.limit);
  });

  route(endpoints.seasonGames, async ({ actor, query }) => {
    await seasonForMember(store.db, actor, query.seasonId);
    const { games, total } = await firstGames(store.db, query, query.limit);
    return { games: games.map((game) => ({ ...game, revision: gameRevisionOf(game) })), total };
  });

  route(endpoints.matchDayToEdit, async ({ actor, query }) => {
    await seasonForAdmin(store.db, actor, query.seasonId);
    return dayToEdit(store.db, query);
  });

  route(endpoints.saveMatchDay, ({ actor, body }) =>
    store.write(async (tx) => {
      const season = await seasonToChange(tx, actor, body.seasonId);
      const day = await saveMatchDay(tx, season, body, actor.userId);
      return { ...day, warnings: await warningsFor(tx.db, season, day.games) };
    }),
  );

  route(endpoints.deleteMatchDay, ({ actor, params: { id, dayId } }) =>
    store.write(async (tx) => deleteMatchDay(tx, await seasonToChange(tx, actor, id), dayId)),
  );

  route(endpoints.assignReferee, ({ actor, params: { id }, body: { refereeId } }) =>
    store.write(async (tx) => {
      const season = await seasonToChange(tx, actor, (await gameSummaryOf(tx.db, id)).seasonId);
      return { warnings: await warningsFor(tx.db, season, [await assignReferee(tx, season, id, refereeId)]) };
    }),
  );
}
