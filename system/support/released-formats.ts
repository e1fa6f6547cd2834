import { endpoints } from "@flag-league/domain";

export const FIXTURES = "system/fixtures";

/** What a release shows of its saved league. Later releases must show at least the same. */
export async function everythingShownTo(user, { leagueId, seasonId, gameIds }) {
  const [params, query] = [{ id: seasonId }, { seasonId }];
  return {
    profile: await user.call(endpoints.profile),
    league: await user.call(endpoints.league, { params: { id: leagueId } }),
    referees: await user.call(endpoints.referees, { params }),
    invites: (
      await user.call(endpoints.sentInvites, { query: { kind: "referee", scopeId: seasonId } })
    ).invites.map(({ code }) => code),
    registrations: await user.call(endpoints.registrations, { query }),
    standings: await user.call(endpoints.standings, { params }),
    attendance: await user.call(endpoints.attendanceReport, { query }),
    awards: await user.call(endpoints.awards, { query }),
    feed: await user.call(endpoints.feed, { query: { leagueId } }),
    notifications: await user.call(endpoints.notifications, { query: {} }),
    games: await Promise.all(gameIds.map((id) => user.call(endpoints.game, { params: { id } }))),
  };
}
