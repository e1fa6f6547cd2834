import { sql, type Kysely } from "kysely";
import type { Dialect } from "./001-first-release";
import { runStatements } from "./statements";

const STATS = ["td", "xp", "int", "flagPulls", "sacks", "completions", "catches", "tdPasses"];
const [FIRST_PLAY, LATEST_SHIRT] = [
  `min("startsAt" || "firstPlayAt")`,
  `max("startsAt" || (100 + jersey) || "teamId")`,
];

const newTables = ({ clustered }: Dialect) => `
  create table "seasonTotals" (
    "seasonId" text not null references seasons, "userId" text not null,
    ${STATS.map((name) => `"${name}" integer not null`).join()}, rating double precision not null,
    "gamesPresent" integer not null, "firstKickoffAt" text, "firstPlayAt" text, "firstTapAt" text,
    "teamId" text not null, jersey integer not null, primary key ("seasonId", "userId")) ${clustered};
  insert into "seasonTotals"
    select "seasonId", "userId", ${STATS.map((name) => `sum("${name}")`).join()}, sum(rating), count(*),
      substr(${FIRST_PLAY}, 1, 24), substr(${FIRST_PLAY}, 25), min("firstPlayAt"),
      substr(${LATEST_SHIRT}, 28), cast(substr(${LATEST_SHIRT}, 26, 2) as integer)
    from "gamePlayers" join games on games.id = "gameId"
    where present = 1 and state = 'final' group by "seasonId", "userId";

  create table "seasonCategories" (
    "seasonId" text not null references seasons, "userId" text not null, gender text not null,
    "profileId" text not null, "fixedAt" text not null, primary key ("seasonId", "userId")) ${clustered};
  -- When they were checked in was not kept. Any time before the upgrade will do.
  insert into "seasonCategories"
    select distinct "seasonId", "userId", gender, "userId", users."createdAt"
    from "checkIns" join games on games.id = "gameId" join users on users.id = "userId" where present = 1;

  alter table awards add column changes text not null default '[]';
  create index awards_user on awards ("userId")`;

type OldList = { leagueCategory: string; leaderIds: string[]; listedIds: string[]; leftOutIds: string[] };

type OldAward = Record<"id" | "seasonId" | "category" | "userId" | "awardedAt" | "chosenFrom", string> &
  Record<"matchDayId" | "revokedAt", string | null> &
  Record<"rating" | "ratingNow" | "leaderChanged", number>;

type Player = { userId: string; gender: string; deletedAt: string | null };

/** A profile may have been edited since. The last men's or women's list that a player was on knows better. */
async function fixCategories(db: Kysely<unknown>, seasonId: string, given: OldAward[]): Promise<Player[]> {
  const listedAs = new Map<string, string>();
  for (const { category, chosenFrom } of given.filter((award) => award.category !== "mixed"))
    for (const userId of (JSON.parse(chosenFrom) as OldList).listedIds) listedAs.set(userId, category);

  const { rows: players } = await sql<Player>`
    select "userId", users.gender, "deletedAt" from "seasonCategories" join users on users.id = "userId"
    where "seasonId" = ${seasonId}`.execute(db);
  for (const player of players) {
    const gender = listedAs.get(player.userId);
    if (!gender || gender === player.gender) continue;
    player.gender = gender;
    await sql`update "seasonCategories" set gender = ${gender}
      where "seasonId" = ${seasonId} and "userId" = ${player.userId}`.execute(db);
  }
  return players;
}

/** The same list, told as the awards then held and the players whom their fixed category would misplace. */
function restateList(award: OldAward, earlier: OldAward[], players: Player[]) {
  const old = JSON.parse(award.chosenFrom) as OldList;
  const [listed, leftOut] = [new Set(old.listedIds), new Set(old.leftOutIds)];
  const held = earlier.filter(
    ({ userId, revokedAt }) => leftOut.has(userId) && (revokedAt === null || revokedAt >= award.awardedAt),
  );
  const holders = new Set(held.map(({ userId }) => userId));
  const fits = ({ gender }: Player) => award.category === "mixed" || gender === award.category;
  const wasBarred = ({ userId, deletedAt }: Player) =>
    !listed.has(userId) && !holders.has(userId) && (leftOut.has(userId) || deletedAt !== null);
  const idsOf = (keep: (player: Player) => boolean) => players.filter(keep).map(({ userId }) => userId);
  return {
    ...old,
    heldAwardIds: held.map(({ id }) => id),
    listedIds: idsOf((player) => listed.has(player.userId) && !fits(player)),
    leftOutIds: idsOf((player) => wasBarred(player) && fits(player)),
    byTapTime: true,
    listed: listed.size,
    playedAs: [award.userId],
  };
}

/** A flag had no cause. The feed tells which of the award's games were reopened since, and which were new. */
async function changesBehindFlag(db: Kysely<unknown>, award: OldAward) {
  const { seasonId, matchDayId, awardedAt, rating, ratingNow, leaderChanged } = award;
  if (ratingNow === rating && !leaderChanged) return [];
  const { rows } = await sql<{ cause: string }>`
    select distinct min(case when text like '% was reopened: %' then 'correction' else 'gamesAdded' end) as cause
    from "feedItems" join games on games.id = "refId"
    where games."seasonId" = ${seasonId} and games."matchDayId" = coalesce(${matchDayId}, games."matchDayId")
      and type = 'result' and text not like '% won by forfeit.' and "createdAt" > ${awardedAt}
    group by games.id order by cause`.execute(db);
  const finding = { ratingNow, leaderChanged: leaderChanged === 1, otherCategory: false };
  return (rows.length > 0 ? rows : [{ cause: "rescheduled" }]).map(({ cause }) => ({ cause, ...finding }));
}

export async function awards(db: Kysely<unknown>, dialect: Dialect): Promise<void> {
  await runStatements(db, newTables(dialect));
  const seasons = await sql<{ seasonId: string }>`select distinct "seasonId" from awards`.execute(db);
  for (const { seasonId } of seasons.rows) {
    const { rows: given } = await sql<OldAward>`
      select * from awards where "seasonId" = ${seasonId} order by number`.execute(db);
    const players = await fixCategories(db, seasonId, given);
    for (const [place, award] of given.entries()) {
      const chosenFrom = JSON.stringify(restateList(award, given.slice(0, place), players));
      const changes = JSON.stringify(await changesBehindFlag(db, award));
      await sql`update awards set "chosenFrom" = ${chosenFrom}, changes = ${changes}
        where id = ${award.id}`.execute(db);
    }
  }
  await runStatements(
    db,
    `alter table awards drop column "ratingNow"; alter table awards drop column "leaderChanged"`,
  );
}
