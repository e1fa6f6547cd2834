import type { Endpoints, League, ReplyOf } from "@flag-league/domain";

/** What each of a season's admin screens is given. A closed season is read-only. */
export type AdminSeason = {
  season: ReplyOf<Endpoints["season"]>;
  league: League;
  subtitle: string;
  isClosed: boolean;
};
