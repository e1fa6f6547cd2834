import type { Actor } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { mayReadSeason } from "../../platform/http/access";

export async function readableSeasonIds(db: Db, actor: Actor): Promise<string[]> {
  const seasons = await db
    .selectFrom("seasons")
    .select(["id", "leagueId", "number as seasonNumber"])
    .where("leagueId", "in", anyOf(actor.roles.member))
    .execute();
  return seasons.filter((season) => mayReadSeason(actor, season)).map(({ id }) => id);
}
