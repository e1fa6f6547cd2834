import {
  awardTitle,
  conflict,
  forbidden,
  groupBy,
  inSentence,
  isAdminOf,
  type Actor,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { seasonChanged, leagueChanged } from "../../platform/live/publish";
import { lockSeason, seasonRow, type SeasonRow } from "../season/seasons";
import { retotalSeason } from "../stats/player-sums";
import { dropBorrowedCategories, fixCategories } from "./categories";
import { parseList } from "./history";
import { reflagAwards } from "./recheck";
import { idsOfPerson } from "./records";
import { scopesWithinReach } from "./within-reach";

/** The first is, or was, the same player as the second. */
export type Pair = { firstId: string; secondId: string };

/** The two players' awards in every league, revoked ones too. */
const awardsOfPair = (db: Db, { firstId, secondId }: Pair) =>
  db
    .selectFrom("awards")
    .innerJoin("seasons", "seasons.id", "awards.seasonId")
    .leftJoin("matchDays", "matchDays.id", "awards.matchDayId")
    .select(["awards.id", "awards.seasonId", "userId", "category", "revokedAt", "chosenFrom"])
    .select(["leagueId", "leagueName", "seasons.name as seasonName", "status", "matchDays.number as day"])
    .where("userId", "in", [firstId, secondId])
    .orderBy("awards.number")
    .execute();

type HeldAward = Awaited<ReturnType<typeof awardsOfPair>>[number];

const titleOf = ({ category, day }: HeldAward): string => `the ${inSentence(awardTitle(category, day))}`;

const howToFree = ({ status, leagueName, seasonName }: HeldAward, which: string): string =>
  status === "closed"
    ? `${seasonName} of ${leagueName} is closed, so that cannot change.`
    : `An admin of ${leagueName} has to revoke ${which} first.`;

/** Their awards that stand, once every league that could give either of them another is locked. */
async function lockStandingAwards({ db, lock }: Tx, pair: Pair): Promise<HeldAward[]> {
  const userIds = [pair.firstId, pair.secondId];
  const teamIds = db
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("userId", "in", userIds)
    .union(db.selectFrom("gamePlayers").select("teamId").where("userId", "in", userIds));
  const seasons = await db
    .selectFrom("seasons")
    .select("leagueId")
    .where("id", "in", db.selectFrom("registrations").select("seasonId").where("teamId", "in", teamIds))
    .execute();
  await lock("league", [...new Set(seasons.map(({ leagueId }) => leagueId))]);
  return (await awardsOfPair(db, pair)).filter(({ revokedAt }) => revokedAt === null);
}

/** Before a join: nobody may come out of it with two awards in one season. */
export async function requireOneAwardEach(tx: Tx, pair: Pair): Promise<void> {
  const bySeason = groupBy(await lockStandingAwards(tx, pair), ({ seasonId }) => seasonId);
  for (const [one, other] of bySeason.values()) {
    if (!one || !other) continue;
    const clash = `These two hold ${titleOf(one)} and ${titleOf(other)}, and a player can have one award a season.`;
    throw conflict("already_awarded", `${clash} ${howToFree(one, "one")}`);
  }
}

/** Before a join is undone, which could free a holder to win again. */
export async function requireRightToPart(tx: Tx, actor: Actor, pair: Pair): Promise<void> {
  const award = (await lockStandingAwards(tx, pair)).find(
    ({ status, leagueId }) => status !== "closed" && !isAdminOf(actor, leagueId),
  );
  if (award)
    throw forbidden(
      `This player holds ${titleOf(award)}, so only an admin of ${award.leagueName} can undo this.`,
    );
}

async function handOver(tx: Tx, { id, leagueId, userId: fromId }: HeldAward, userId: string): Promise<void> {
  const { db } = tx;
  await db.updateTable("awards").set({ userId }).where("id", "=", id).execute();
  const news = { leagueId, type: "award", refId: id } as const;
  await db
    .updateTable("feedItems")
    .set({ subjectId: userId })
    .where((eb) => eb.and(news))
    .execute();
  await db
    .deleteFrom("notifications")
    .where((eb) => eb.and({ ...news, userId: fromId }))
    .execute();
  leagueChanged(tx, leagueId, "feed");
}

/** Stores the pair's totals afresh in the seasons of these games and awards, and returns those seasons. */
async function retotalPair(
  tx: Tx,
  pair: Pair,
  touched: readonly { seasonId: string }[],
): Promise<SeasonRow[]> {
  const seasons = [];
  for (const seasonId of new Set(touched.map((item) => item.seasonId))) {
    const season = await lockSeason(tx, await seasonRow(tx.db, seasonId));
    await retotalSeason(tx, seasonId, [pair.firstId, pair.secondId]);
    for (const topic of ["results", "awards"] as const) seasonChanged(tx, season, topic);
    seasons.push(season);
  }
  return seasons;
}

/** Once the first's `sameAs` is set and these games are recounted. */
export async function awardsFollowJoin(
  tx: Tx,
  pair: Pair,
  games: readonly { seasonId: string }[],
): Promise<void> {
  const [{ db }, { firstId, secondId }] = [tx, pair];
  const moved = (await awardsOfPair(db, pair)).filter(({ userId }) => userId === firstId);
  for (const award of moved) await handOver(tx, award, secondId);
  await fixCategories(tx, { userIds: await idsOfPerson(db, secondId) });
  for (const season of await retotalPair(tx, pair, [...games, ...moved])) {
    if (season.status === "closed") continue;
    const scopes = await scopesWithinReach(db, season.id, [secondId]);
    await reflagAwards(tx, season, { cause: "joined", joinedId: firstId }, scopes);
  }
}

/** Once the first's `sameAs` is cleared and these games are recounted. An award goes to the one who played for it. */
export async function awardsFollowParting(
  tx: Tx,
  pair: Pair,
  games: readonly { seasonId: string }[],
): Promise<void> {
  const [{ db }, { firstId, secondId }] = [tx, pair];
  const partedIds = await idsOfPerson(db, firstId);
  const moved = [];
  for (const award of await awardsOfPair(db, pair)) {
    const wasFirst = parseList(award.chosenFrom).playedAs.map((userId) => partedIds.includes(userId));
    if (wasFirst.every(Boolean)) moved.push(award);
    else if (wasFirst.some(Boolean) && award.revokedAt === null)
      throw conflict(
        "award_shared",
        `Both played in the games that won ${titleOf(award)}. ${howToFree(award, "it")}`,
      );
  }
  for (const award of moved) await handOver(tx, award, firstId);

  const seasons = await retotalPair(tx, pair, [...games, ...moved]);
  for (const { id } of seasons) await dropBorrowedCategories(tx, id, partedIds);
  await fixCategories(tx, { userIds: partedIds });
  for (const season of seasons.filter(({ status }) => status !== "closed")) {
    const scopes = await scopesWithinReach(db, season.id, [firstId, secondId]);
    await reflagAwards(tx, season, { cause: "parted", joinedId: firstId }, scopes);
  }
}
