import { endpoints } from "@flag-league/domain";

/** What a league's admin does with awards. A scope is a game, for its match day, or none for the season. */
export function awardDesk({ admin, seasonId }) {
  const slot = (scope, category = "men") => ({ seasonId, matchDayId: scope?.day.id, category });
  const listOf = (scope, category) => admin.call(endpoints.candidates, { query: slot(scope, category) });
  const history = async (only) => (await admin.call(endpoints.awards, { query: { seasonId, only } })).awards;
  return {
    slot,
    listOf,
    namesOn: async (scope, category) =>
      (await listOf(scope, category)).candidates.map(({ displayName }) => displayName),
    history: () => history(),
    flagged: () => history("flagged"),
    explain: ({ id }, reader = admin) => reader.call(endpoints.awardExplanation, { params: { id } }),
    async give(scope, category, { id: userId }) {
      const { rating } = (await listOf(scope, category)).candidates.find((row) => row.userId === userId);
      return admin.call(endpoints.giveAward, { body: { ...slot(scope, category), userId, rating } });
    },
    revoke: ({ id }) =>
      admin.call(endpoints.revokeAward, { params: { id }, body: { reason: "Wrong player" } }),
    /** Reopens a final game, adds these plays, and makes it final again. */
    async correct(game, plays = []) {
      await game.act({ kind: "reopen", reason: "A correction" }, admin);
      await game.finish(plays, admin);
    },
  };
}
