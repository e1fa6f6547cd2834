import { endpoints } from "@flag-league/domain";
import { found, requireAdmin, requireMember } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { addSeason } from "../season/seasons";
import { createLeague, leagueRow, leagueFor, leagueSummaries, renewJoinCode, saveLeague } from "./leagues";
import { addAdmin, membersOf } from "./members";

export function leagueRoutes({ route, store }: Router): void {
  route(endpoints.createLeague, ({ actor, body }) =>
    store.write(async (tx) => {
      const league = await leagueFor(tx.db, actor.userId, await createLeague(tx, actor, body));
      return { league, season: found(league.seasons.at(-1), "season") };
    }),
  );

  route(endpoints.leagues, async ({ actor }) => ({
    leagues: await leagueSummaries(store.db, actor.roles.member),
  }));

  route(endpoints.league, ({ actor, params }) => {
    requireMember(actor, params.id);
    return leagueFor(store.db, actor.userId, params.id);
  });

  route(endpoints.saveLeague, ({ actor, params, body }) => {
    requireAdmin(actor, params.id);
    return store.write(async (tx) => {
      await saveLeague(tx, params.id, body);
      return leagueFor(tx.db, actor.userId, params.id);
    });
  });

  route(endpoints.addSeason, ({ actor, params, body }) => {
    requireAdmin(actor, params.id);
    return store.write(async (tx) => {
      await tx.lock("league", params.id);
      return addSeason(tx, await leagueRow(tx.db, params.id), body);
    });
  });

  route(endpoints.renewJoinCode, async ({ actor, params }) => {
    requireAdmin(actor, params.id);
    return { joinCode: await store.write((tx) => renewJoinCode(tx, params.id)) };
  });

  route(endpoints.leagueMembers, async ({ actor, params }) => {
    requireAdmin(actor, params.id);
    return { members: await membersOf(store.db, params.id) };
  });

  route(endpoints.addAdmin, ({ actor, params, body }) => {
    requireAdmin(actor, params.id);
    return store.write((tx) => addAdmin(tx, params.id, body.userId));
  });
}
