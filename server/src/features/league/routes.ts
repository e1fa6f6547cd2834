import { CREATORS_ONLY, endpoints, Refusal, type Actor } from "@flag-league/domain";
import { found, requireAdmin, requireMember } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { profileOf } from "../account/profile";
import { addSeason } from "../season/season-changes";
import { addAdmin } from "./admins";
import { leagueRow } from "./league-row";
import { startLeague, leagueFor, leaguesOf, renewJoinCode, saveLeague } from "./leagues";
import { membersOf } from "./members";

export function leagueRoutes({ route, store, settings }: Router): void {
  const mayCreate = async ({ userId }: Actor) =>
    settings.mayCreateLeagues((await profileOf(store.db, userId)).email);

  route(endpoints.createLeague, async ({ actor, body }) => {
    if (!(await mayCreate(actor))) throw new Refusal(403, "creators_only", CREATORS_ONLY);
    return store.write(async (tx) => {
      const league = await leagueFor(tx.db, actor, await startLeague(tx, actor, body));
      return { league, season: found(league.seasons.at(-1), "season") };
    });
  });

  route(endpoints.leagues, async ({ actor }) => ({
    leagues: await leaguesOf(store.db, actor),
    mayCreate: await mayCreate(actor),
  }));

  route(endpoints.league, ({ actor, params }) => {
    requireMember(actor, params.id);
    return leagueFor(store.db, actor, params.id);
  });

  route(endpoints.saveLeague, ({ actor, params, body }) => {
    requireAdmin(actor, params.id);
    return store.write(async (tx) => {
      await saveLeague(tx, params.id, body);
      return leagueFor(tx.db, actor, params.id);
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
    return store.write((tx) => addAdmin(tx, actor, params.id, body.userId));
  });
}
