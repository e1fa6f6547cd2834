import { seasonClosed, type Actor, type NamedTeam, type Season } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found, requireAdmin, requireSeasonReader } from "../../platform/http/access";
import { withPointsRules } from "./points-rules";
import { teamsOfSeason } from "./season-teams";

const selectSeasons = (db: Db) =>
  db
    .selectFrom("seasons")
    .innerJoin("leagues", "leagues.id", "seasons.leagueId")
    .selectAll("seasons")
    .select(["seasons.id as seasonId", "seasons.number as seasonNumber"])
    .select(["gameMinutes", "rosterMax"]);

export async function seasonRow(db: Db, id: string) {
  return withPointsRules(
    found(await selectSeasons(db).where("seasons.id", "=", id).executeTakeFirst(), "season"),
  );
}

export type SeasonRow = Awaited<ReturnType<typeof seasonRow>>;

export async function seasonsOf(db: Db, leagueId: string): Promise<SeasonRow[]> {
  const rows = await selectSeasons(db).where("leagueId", "=", leagueId).orderBy("number", "desc").execute();
  return rows.map(withPointsRules);
}

export async function seasonForMember(db: Db, actor: Actor, id: string): Promise<SeasonRow> {
  const season = await seasonRow(db, id);
  requireSeasonReader(actor, season);
  return season;
}

export async function seasonForAdmin(db: Db, actor: Actor, id: string): Promise<SeasonRow> {
  const season = await seasonRow(db, id);
  requireAdmin(actor, season.leagueId);
  return season;
}

export function requireUnclosed({ status }: Pick<Season, "status">): void {
  if (status === "closed") throw seasonClosed();
}

/** The season as it stands once its league is locked. */
export async function lockSeason(
  tx: Tx,
  { id, leagueId }: Pick<Season, "id" | "leagueId">,
): Promise<SeasonRow> {
  await tx.lock("league", leagueId);
  return seasonRow(tx.db, id);
}

export async function seasonToChange(tx: Tx, actor: Actor, id: string): Promise<SeasonRow> {
  const season = await lockSeason(tx, await seasonForAdmin(tx.db, actor, id));
  requireUnclosed(season);
  return season;
}

export const approvedTeamsOf = async (db: Db, seasonId: string): Promise<NamedTeam[]> =>
  (await teamsOfSeason(db, seasonId)).filter(({ withdrawn }) => !withdrawn);
