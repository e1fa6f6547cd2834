import { endpoints, isSameSlot, listForSlot } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { seasonForAdmin, seasonForMember } from "../season/seasons";
import { giveAward, revokeAward } from "./giving";
import { awardsOf } from "./history";
import { factsOf, placesForfeited, slotsOf } from "./lists";

export function awardRoutes({ route, store }: Router): void {
  route(endpoints.candidates, ({ actor, query: { seasonId, category, matchDayId = null } }) =>
    store.snapshot(async (db) => {
      const facts = await factsOf(db, await seasonForAdmin(db, actor, seasonId), matchDayId);
      return {
        ...listForSlot(facts, category),
        provisional: facts.unsettledGames.length > 0,
        unsettledGames: facts.unsettledGames,
        award: facts.standing.find((award) => isSameSlot(award, { matchDayId, category })) ?? null,
      };
    }),
  );

  route(endpoints.awardCost, async ({ actor, query: { seasonId, category, matchDayId = null, userId } }) => {
    const season = await seasonForAdmin(store.db, actor, seasonId);
    return { places: await placesForfeited(store.db, season, { matchDayId, category }, userId) };
  });

  route(endpoints.awardSlots, async ({ actor, query }) => ({
    slots: await slotsOf(store.db, await seasonForAdmin(store.db, actor, query.seasonId)),
  }));

  route(endpoints.giveAward, async ({ actor, body }) => ({
    id: await store.write((tx) => giveAward(tx, actor, body)),
  }));

  route(endpoints.revokeAward, ({ actor, params, body }) =>
    store.write((tx) => revokeAward(tx, actor, params.id, body.reason)),
  );

  route(endpoints.awards, async ({ actor, query }) => {
    await seasonForMember(store.db, actor, query.seasonId);
    return { awards: await awardsOf(store.db, query.seasonId) };
  });
}
