import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { seasonForAdmin, seasonForMember } from "../season/seasons";
import { adoptCategory } from "./adopting";
import { explainAward } from "./explanation";
import { giveAward, revokeAward } from "./giving";
import { awardsOf, flaggedAwardsOf } from "./history";
import { listOf, namesakesOf, placesForfeited } from "./lists";
import { slotsOf } from "./slots";

export function awardRoutes({ route, store }: Router): void {
  route(endpoints.candidates, ({ actor, query: { seasonId, category, matchDayId = null, limit } }) =>
    store.snapshot(async (db) =>
      listOf(db, await seasonForAdmin(db, actor, seasonId), { matchDayId, category }, limit),
    ),
  );

  route(endpoints.awardCost, async ({ actor, query: { seasonId, category, matchDayId = null, userId } }) => {
    const season = await seasonForAdmin(store.db, actor, seasonId);
    return {
      places: await placesForfeited(store.db, season, { matchDayId, category }, userId),
      namesakes: await namesakesOf(store.db, seasonId, userId),
    };
  });

  route(endpoints.awardSlots, ({ actor, query: { seasonId, limit } }) =>
    store.snapshot(async (db) => slotsOf(db, await seasonForAdmin(db, actor, seasonId), limit)),
  );

  route(endpoints.giveAward, async ({ actor, body }) => ({
    id: await store.write((tx) => giveAward(tx, actor, body)),
  }));

  route(endpoints.revokeAward, ({ actor, params, body }) =>
    store.write((tx) => revokeAward(tx, actor, params.id, body.reason)),
  );

  route(endpoints.adoptCategory, ({ actor, params: { id, userId }, body: { gender } }) =>
    store.write((tx) => adoptCategory(tx, actor, { seasonId: id, userId, gender })),
  );

  route(endpoints.awards, async ({ actor, query: { seasonId, only, limit } }) => {
    await seasonForMember(store.db, actor, seasonId);
    return { awards: await (only ? flaggedAwardsOf : awardsOf)(store.db, seasonId, limit) };
  });

  route(endpoints.awardExplanation, ({ actor, params }) =>
    store.snapshot((db) => explainAward(db, actor, params.id)),
  );
}
