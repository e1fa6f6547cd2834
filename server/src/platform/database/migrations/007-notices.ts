import { sql, type Kysely } from "kysely";
import { runStatements } from "./statements";

const TABLES = ["feedItems", "notifications"];

/** Earlier items named their match day only in words, and a cancellation did not say which kickoff was off. */
const placeItems = (table: string) => `
  alter table "${table}" add column "matchDayId" text;
  update "${table}" set "matchDayId" = (
    select id from "matchDays"
    where "seasonId" = "${table}"."seasonId" and "${table}".text like 'Match day ' || number || ' %')
  where type = 'scheduleChange' and "refKind" = 'season';
  update "${table}" set kickoff = (select "startsAt" from games where id = "${table}"."refId")
  where type = 'scheduleChange' and "refKind" = 'game' and kickoff is null;`;

/** Everyone was told the day's first kickoff, whoever played in it. */
const OWN_KICKOFFS = `
  update notifications set kickoff = (
    select min("startsAt") from games
    where "matchDayId" = notifications."matchDayId" and state <> 'cancelled' and (
      "refereeId" = notifications."userId"
      or exists (select 1 from "teamCoaches"
        where "userId" = notifications."userId" and "teamId" in ("homeTeamId", "awayTeamId"))
      or exists (select 1 from "rosterEntries"
        where "userId" = notifications."userId" and "teamId" in ("homeTeamId", "awayTeamId")
          and status = 'active')))
  where type = 'scheduleChange' and "refKind" = 'season';`;

const UNREAD = `
  alter table notifications add column unread integer not null default 0;
  create index notifications_kept on notifications ("userId", "leagueId", type, id);`;

async function spellOutDates(db: Kysely<unknown>, table: string): Promise<void> {
  const isDateChange = sql`type = 'scheduleChange' and "refKind" = 'season'`;
  const { rows } = await sql<{ text: string }>`
    select distinct text from ${sql.table(table)}
    where ${isDateChange} and text like 'Match day % is now on ____-__-__.'`.execute(db);
  const format = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeZone: "UTC" });
  for (const { text } of rows) {
    const spelt = text.replace(/\d{4}-\d\d-\d\d/, (date) => format.format(new Date(date)));
    await sql`update ${sql.table(table)} set text = ${spelt} where ${isDateChange} and text = ${text}`.execute(
      db,
    );
  }
}

export async function notices(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, TABLES.map(placeItems).join("") + OWN_KICKOFFS + UNREAD);
  for (const table of TABLES) await spellOutDates(db, table);
}
