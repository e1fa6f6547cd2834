import type { Kysely } from "kysely";
import type { Dialect } from "./001-first-release";
import { runStatements } from "./statements";

const playsWhere = (condition: string) =>
  `(select count(*) from plays where plays."gameId" = "gamePlayers"."gameId" and undone = 0 and (${condition}))`;

export const gameHistory = (db: Kysely<unknown>, { clustered }: Dialect): Promise<void> =>
  runStatements(
    db,
    `
    alter table games add column "lastChangeId" text not null default 'new';
    alter table games add column resets integer not null default 0;
    alter table games add column joins integer not null default 0;
    alter table games add column "noShowTeamIds" text not null default '[]';
    alter table plays add column "before" text;

    alter table "gameActions" add column "changeId" text not null default 'new';
    alter table "gameActions" add column kind text not null default 'unknown';
    alter table "gameActions" add column fields text not null default '{}';
    alter table "gameActions" add column "at" text;
    alter table "gameActions" add column "receivedAt" text;
    -- Ids hold only letters, digits, dashes and underscores, so they need no escaping.
    update "gameActions"
      set kind = 'play', "at" = plays."createdAt",
        fields = '{"type":"' || type || '","teamId":"' || "teamId" || '","playerIds":['
          || coalesce('"' || "firstPlayerId" || '"', '') || coalesce(',"' || "secondPlayerId" || '"', '') || ']}'
      from plays where plays."gameId" = "gameActions"."gameId" and plays."clientId" = "gameActions"."clientId";

    create table "checkIns" (
      "gameId" text not null references games, "userId" text not null, "teamId" text not null,
      jersey integer not null, present integer not null, named integer not null, "walkOn" integer not null,
      "markedAt" text, "numberedAt" text, primary key ("gameId", "userId")) ${clustered};
    insert into "checkIns" ("gameId", "userId", "teamId", jersey, present, named, "walkOn")
      select "gameId", "userId", "teamId", jersey, present, named, 0 from "gamePlayers";
    create index check_ins_user on "checkIns" ("userId");

    delete from "gamePlayers" where "gameId" in (select id from games where "startedAt" is null);
    alter table "gamePlayers" drop column named;
    alter table "gamePlayers" add column catches integer not null default 0;
    alter table "gamePlayers" add column "tdPasses" integer not null default 0;
    update "gamePlayers" set
      catches = ${playsWhere(`type = 'completion' and "secondPlayerId" = "userId"
        or type = 'td' and "firstPlayerId" = "userId" and "secondPlayerId" is not null`)},
      "tdPasses" = ${playsWhere(`type = 'td' and "secondPlayerId" = "userId"`)}
      where present = 1 and "gameId" in (select id from games where state in ('live', 'submitted', 'final'))`,
  );
