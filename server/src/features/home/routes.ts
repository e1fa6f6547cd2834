import {
  RECORDABLE_STATES,
  endpoints,
  HOUR_MS,
  type Actor,
  type FeedItem,
  type GameSummary,
} from "@flag-league/domain";
import { profileOf } from "../account/profile";
import { anyOf, type Db } from "../../platform/database/tables";
import { newsPage } from "../feed/pages";
import { selectGames } from "../game/summaries";
import type { Router } from "../../platform/http/router";
import { receivedInvites } from "../invite/receiving";
import { leagueSummaries } from "../league/leagues";
import { teamSummaries } from "../roster/teams";
import { shifted } from "../../platform/time";

const GAMES_SHOWN = 8;
const FEED_ITEMS_SHOWN = 5;
/** A game that is late to start is still upcoming. */
const LATE_START_MS = 12 * HOUR_MS;

function nextGames(
  db: Db,
  { userId, roles }: Actor,
  seasonIds: string[],
  now: string,
): Promise<GameSummary[]> {
  const teamIds = anyOf([...roles.coach, ...roles.player]);
  return selectGames(db)
    .where("games.seasonId", "in", anyOf(seasonIds))
    .where("state", "in", RECORDABLE_STATES)
    .where((eb) => eb.or([eb("state", "=", "live"), eb("startsAt", ">=", shifted(now, -LATE_START_MS))]))
    .where((eb) =>
      eb.or([
        eb("seasons.leagueId", "in", anyOf(roles.admin)),
        eb("refereeId", "=", userId),
        eb("homeTeamId", "in", teamIds),
        eb("awayTeamId", "in", teamIds),
      ]),
    )
    .limit(GAMES_SHOWN)
    .execute();
}

async function latestNews(db: Db, leagueIds: string[]): Promise<FeedItem[]> {
  const items = [];
  for (const leagueId of leagueIds) {
    items.push(...(await newsPage(db, { table: "feedItems", leagueId }, undefined, FEED_ITEMS_SHOWN)).items);
  }
  return items.sort((a, b) => Number(b.id) - Number(a.id)).slice(0, FEED_ITEMS_SHOWN);
}

export function homeRoutes({ route, store }: Router): void {
  route(endpoints.home, async ({ actor }) => {
    const [db, now] = [store.db, store.now()];
    const { displayName, email } = await profileOf(db, actor.userId);
    const leagues = await leagueSummaries(db, actor.roles.member);
    return {
      displayName,
      leagues,
      teams: await teamSummaries(db, actor),
      games: await nextGames(
        db,
        actor,
        leagues.map(({ season }) => season.id),
        now,
      ),
      invites: await receivedInvites(db, actor.userId, email, now),
      feed: await latestNews(db, actor.roles.member),
    };
  });
}
