import type { Kysely } from "kysely";
import { runStatements } from "./statements";

const lastSeenOnRoster = `coalesce((
  select max(played."startedAt") from "gamePlayers" as line join games as played on played.id = line."gameId"
  where line."userId" = entry."userId" and line."teamId" = entry."teamId" and played."startedAt" > entry."joinedAt"
), entry."joinedAt")`;

export const rosters = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    alter table teams add column "linkCode" text;
    create unique index teams_link on teams ("linkCode");
    alter table "rosterEntries" add column "leftByChoice" integer not null default 0;
    alter table "pastSpells" add column "copiedFrom" text;
    create index users_listed on users ("listedTeamId") where "listedTeamId" is not null;

    create table "rosterRequests" (
      id text primary key, "teamId" text not null references teams, "userId" text not null references users,
      status text not null, "sameAs" text, "askedAt" text not null);
    create index roster_requests_team on "rosterRequests" ("teamId");
    create index roster_requests_user on "rosterRequests" ("userId");
    create unique index one_waiting_request on "rosterRequests" ("teamId", "userId") where status = 'pending';

    create table "playerJoins" (
      "firstId" text primary key references users, "secondId" text not null references users,
      "teamId" text not null references teams, number integer not null, "joinedAt" text not null,
      places text, unique ("teamId", number));

    -- When a player was removed was not kept. Their spell ends with the last game whose roster had them.
    insert into "pastSpells" ("teamId", "userId", "joinedAt", "leftAt")
      select "teamId", "userId", "joinedAt", ${lastSeenOnRoster} from "rosterEntries" as entry
      where status = 'removed'`,
  );
