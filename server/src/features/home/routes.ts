import { endpoints, type FeedItem } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import type { Router } from "../../platform/http/router";
import { profileOf } from "../account/profile";
import { feedPage } from "../feed/pages";
import { readableSeasonIds } from "../feed/readable-seasons";
import { invitesOf } from "../invite/receiving";
import { leaguesOf } from "../league/leagues";
import { teamSummaries } from "../roster/teams";
import { nextGames } from "./next-games";

const FEED_ITEMS_SHOWN = 5;

async function latestNews(db: Db, leagueIds: string[], seasonIds: string[]): Promise<FeedItem[]> {
  const items = [];
  for (const leagueId of leagueIds)
    items.push(...(await feedPage(db, leagueId, seasonIds, { limit: FEED_ITEMS_SHOWN })).items);
  return items.sort((a, b) => Number(b.id) - Number(a.id)).slice(0, FEED_ITEMS_SHOWN);
}

export function homeRoutes({ route, store }: Router): void {
  route(endpoints.home, async ({ actor }) => {
    const [db, now] = [store.db, store.now()];
    const { displayName } = await profileOf(db, actor.userId);
    const seasonIds = await readableSeasonIds(db, actor);
    return {
      displayName,
      leagues: await leaguesOf(db, actor),
      teams: await teamSummaries(db, actor),
      ...(await nextGames(db, actor, seasonIds, now)),
      invites: await invitesOf(db, actor.userId, now),
      feed: await latestNews(db, actor.roles.member, seasonIds),
    };
  });
}
