import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const people = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    alter table users add column "sameAs" text references users;
    alter table users add column "sameAsSince" text;
    alter table users add column "listedTeamId" text;
    alter table users add column "walkOnGameId" text;
    create index users_same_as on users ("sameAs") where "sameAs" is not null;
    create index users_walk_on on users ("walkOnGameId") where "walkOnGameId" is not null;
    create table "pastSpells" (
      "teamId" text not null references teams, "userId" text not null references users,
      "joinedAt" text not null, "leftAt" text not null);
    create index past_spells_team on "pastSpells" ("teamId");
    -- Access tokens now say which seasons their holder may read.
    update users set "rolesVersion" = "rolesVersion" + 1`,
  );
