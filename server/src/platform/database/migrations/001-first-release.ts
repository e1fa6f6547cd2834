import { sql, type Kysely } from "kysely";
import { newSecret } from "../../ids";

export type Dialect = { serial: string; bytes: string; clustered: string };

const news = ({ serial }: Dialect) => `
  id ${serial}, type text not null, "subjectId" text references users, text text not null,
  "refKind" text not null, "refId" text not null, "leagueId" text, "seasonId" text, kickoff text,
  "createdAt" text not null`;

const POINTS = `"pointsWin" integer not null, "pointsDraw" integer not null, "pointsLoss" integer not null`;

const schema = (dialect: Dialect) => `
  create table server (id integer primary key, "signingKey" text not null);

  create table users (
    id text primary key, email text unique, "passwordHash" text, "displayName" text not null,
    "hasProfile" integer not null default 0, gender text not null, "birthYear" integer, "defaultJersey" integer,
    "photoId" text, "pushToken" text, "notifyPrefs" text not null default '{}',
    "rolesVersion" integer not null default 0, "createdAt" text not null, "deletedAt" text);
  create table sessions (
    id text primary key, "userId" text not null references users, "tokenHash" text not null unique,
    "expiresAt" text not null);
  create index sessions_user on sessions ("userId");
  create table "passwordResets" (
    "userId" text primary key references users, "tokenHash" text not null unique, "expiresAt" text not null);
  create table photos (
    id text primary key, "userId" text not null unique references users, image ${dialect.bytes} not null);

  create table leagues (
    id text primary key, name text not null, category text not null, "joinCode" text not null unique,
    "rosterMax" integer not null, "minPlayers" integer not null, "gameMinutes" integer not null, ${POINTS},
    "createdAt" text not null);
  create table "leagueAdmins" (
    "leagueId" text not null references leagues, "userId" text not null references users,
    primary key ("leagueId", "userId"));
  create index league_admins_user on "leagueAdmins" ("userId");
  create table seasons (
    id text primary key, "leagueId" text not null references leagues, number integer not null, name text not null,
    status text not null, "startDate" text not null, "endDate" text, "closedAt" text, ${POINTS},
    unique ("leagueId", number));
  create unique index one_unclosed_season on seasons ("leagueId") where status <> 'closed';
  create table referees (
    "seasonId" text not null references seasons, "userId" text not null references users, active integer not null,
    primary key ("seasonId", "userId"));
  create index referees_user on referees ("userId");

  create table teams (id text primary key, name text not null, "createdAt" text not null);
  create table "teamCoaches" (
    "teamId" text not null references teams, "userId" text not null references users,
    primary key ("teamId", "userId"));
  create index team_coaches_user on "teamCoaches" ("userId");
  create table "rosterEntries" (
    "teamId" text not null references teams, "userId" text not null references users, jersey integer not null,
    status text not null, "joinedAt" text not null, primary key ("teamId", "userId"));
  create index roster_entries_user on "rosterEntries" ("userId");
  create unique index one_player_a_jersey on "rosterEntries" ("teamId", jersey) where status = 'active';
  create table registrations (
    id text primary key, "seasonId" text not null references seasons, "teamId" text not null references teams,
    status text not null, "requestedBy" text not null references users, "decidedAt" text,
    unique ("seasonId", "teamId"));
  create index registrations_team on registrations ("teamId");
  create table invites (
    id text primary key, kind text not null, "scopeId" text not null, "targetEmail" text not null,
    code text not null unique, "invitedBy" text not null references users, "acceptedBy" text references users,
    "acceptedAt" text, "expiresAt" text not null);
  create index invites_address on invites ("targetEmail");
  create index invites_scope on invites ("scopeId");

  create table "matchDays" (
    id text primary key, "seasonId" text not null references seasons, number integer not null, date text not null,
    unique ("seasonId", number));
  create table games (
    id text primary key, "seasonId" text not null references seasons,
    "matchDayId" text not null references "matchDays", "homeTeamId" text not null references teams,
    "awayTeamId" text not null references teams, "startsAt" text not null, field text not null,
    "refereeId" text references users, state text not null default 'scheduled', version integer not null default 0,
    "homeScore" integer not null default 0, "awayScore" integer not null default 0, "forfeitWinnerId" text,
    "startedAt" text, "submittedAt" text, "countsForAwards" integer not null default 0,
    reminded integer not null default 0);
  create index games_season on games ("seasonId", state);
  create index games_match_day on games ("matchDayId");
  create index games_referee on games ("refereeId");
  create index games_state on games (state, "startsAt");
  create table "gameActions" (
    "gameId" text not null references games, "clientId" text not null, "userId" text not null,
    version integer not null, primary key ("gameId", "clientId")) ${dialect.clustered};
  create table plays (
    "gameId" text not null references games, seq integer not null, "clientId" text not null, type text not null,
    "teamId" text not null, "firstPlayerId" text, "secondPlayerId" text, points integer not null,
    undone integer not null, "createdBy" text not null, "createdAt" text not null,
    primary key ("gameId", seq)) ${dialect.clustered};
  create table "gamePlayers" (
    "gameId" text not null references games, "userId" text not null, "teamId" text not null,
    jersey integer not null, present integer not null, named integer not null, td integer not null,
    xp integer not null, "int" integer not null, "flagPulls" integer not null, sacks integer not null,
    completions integer not null, rating double precision not null, "firstPlayAt" text,
    primary key ("gameId", "userId")) ${dialect.clustered};
  create index game_players_user on "gamePlayers" ("userId");

  create table awards (
    id text primary key, "seasonId" text not null references seasons, number integer not null,
    "matchDayId" text references "matchDays", category text not null, "userId" text not null references users,
    rating double precision not null, "ratingNow" double precision not null, "leaderChanged" integer not null,
    "awardedBy" text not null references users, "awardedAt" text not null, "revokedBy" text references users,
    "revokedAt" text, "revokeReason" text, "chosenFrom" text not null, unique ("seasonId", number));
  create unique index one_award_a_player on awards ("seasonId", "userId") where "revokedAt" is null;
  -- A season award has no match day, and an index takes every null as different.
  create unique index one_winner_a_slot on awards ("seasonId", coalesce("matchDayId", ''), category)
    where "revokedAt" is null;

  create table "feedItems" (${news(dialect)});
  create index feed_items_league on "feedItems" ("leagueId", id);
  create table notifications (${news(dialect)}, "userId" text not null references users);
  create index notifications_user on notifications ("userId", id)`;

export async function firstRelease(db: Kysely<unknown>, dialect: Dialect): Promise<void> {
  for (const statement of schema(dialect).split(";")) await sql.raw(statement).execute(db);
  await sql`insert into server values (1, ${newSecret()})`.execute(db);
}
