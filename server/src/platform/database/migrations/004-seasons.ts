import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const seasons = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    alter table seasons add column "leagueName" text not null default '';
    alter table seasons add column "leagueCategory" text not null default '';
    alter table seasons add column "leagueMinPlayers" integer not null default 0;
    update seasons set ("leagueName", "leagueCategory", "leagueMinPlayers") =
      (select leagues.name, category, "minPlayers" from leagues where leagues.id = seasons."leagueId");
    -- Only a mixed league gives a mixed award, whatever its category has become since.
    update seasons set "leagueCategory" = 'mixed'
      where id in (select "seasonId" from awards where category = 'mixed');

    alter table registrations add column "teamName" text not null default '';
    alter table registrations add column "playersAtClose" integer;
    -- The younger of two teams with one name in a season becomes "Hawks (2)" there.
    update registrations
      set "teamName" = case when named.place = 1 then named.name else named.name || ' (' || named.place || ')' end
      from (
        select entry.id, teams.name, row_number() over (
          partition by "seasonId", case when status in ('pending', 'approved') then lower(teams.name) else entry.id end
          order by status, teams."createdAt", teams.id) as place
        from registrations as entry join teams on teams.id = entry."teamId") as named
      where named.id = registrations.id;
    update registrations
      set "playersAtClose" =
        (select count(*) from "rosterEntries" as entry where entry."teamId" = registrations."teamId" and entry.status = 'active')
      where "seasonId" in (select id from seasons where status = 'closed');

    -- Removing a referee marked all their seasons. They finished those from which they were carried over.
    delete from referees where ("seasonId", "userId") in (
      select removed."seasonId", removed."userId"
      from referees as removed join seasons on seasons.id = removed."seasonId"
      where removed.active = 0 and not exists (
        select 1 from referees as carried join seasons as later on later.id = carried."seasonId"
        where carried."userId" = removed."userId" and later."leagueId" = seasons."leagueId"
          and later.number = seasons.number + 1));

    alter table invites add column outcome text;
    alter table invites add column "sameAs" text;
    alter table invites add column "teamId" text;
    create index invites_inviter on invites ("invitedBy", "expiresAt");
    -- A team invite stays alive while its team can still be entered.
    update invites set outcome = 'accepted' where "acceptedBy" is not null and not (
      kind = 'team' and "scopeId" in (select id from seasons where status in ('draft', 'registration'))
      and "acceptedBy" not in (select "requestedBy" from registrations where "seasonId" = invites."scopeId"))`,
  );
