import { endpoints, type Endpoints, type InputOf } from "@flag-league/domain";
import { dateOf } from "../platform/time";
import { ApiUser, type Identity } from "./api-user";

/** `players` each sign up and accept an invite. `listed` have no account, and take one call in all. */
export type TeamPlan = { name: string; coach?: Identity; players?: Identity[]; listed?: Identity[] };

export type LeaguePlan = {
  settings?: Partial<InputOf<Endpoints["createLeague"]>["body"]>;
  admin?: Identity;
  referee?: Identity;
  teams: TeamPlan[];
};

export type ListedPlayer = { id: string; name: string; jersey: number };
export type BuiltTeam = {
  id: string;
  name: string;
  coach: ApiUser;
  players: ApiUser[];
  listed: ListedPlayer[];
};
export type BuiltLeague = Awaited<ReturnType<typeof buildLeague>>;

export async function listPlayers(
  coach: ApiUser,
  teamId: string,
  people: Identity[],
): Promise<ListedPlayer[]> {
  if (people.length === 0) return [];
  const { players } = await coach.call(endpoints.listPlayers, {
    params: { id: teamId },
    body: {
      players: people.map(({ name, gender = "other", jersey }) => ({ displayName: name, gender, jersey })),
    },
  });
  return players.map(({ userId, displayName, jersey }) => ({ id: userId, name: displayName, jersey }));
}

/** Asks through a new link of the team's. Returns the request's id. */
export async function askByLink(user: ApiUser, { id, coach }: BuiltTeam): Promise<string> {
  const { code } = await coach.call(endpoints.renewTeamLink, { params: { id } });
  return (await user.call(endpoints.askToJoinTeam, { body: { code } })).id;
}

export async function buildTeam(origin: string, plan: TeamPlan): Promise<BuiltTeam> {
  const coach = await ApiUser.signUp(origin, plan.coach ?? { name: `${plan.name} coach` });
  const { id } = await coach.call(endpoints.createTeam, { body: { name: plan.name } });
  const players = await Promise.all((plan.players ?? []).map((player) => ApiUser.signUp(origin, player)));
  for (const player of players) await player.join(coach, "player", id);
  return { id, name: plan.name, coach, players, listed: await listPlayers(coach, id, plan.listed ?? []) };
}

/** A league with a referee and approved teams. Its season is active, unless there are too few teams to start. */
export async function buildLeague(origin: string, plan: LeaguePlan) {
  const admin = await ApiUser.signUp(origin, plan.admin ?? { name: "Ada Admin" });
  const referee = await ApiUser.signUp(origin, plan.referee ?? { name: "Remy Referee" });
  const body = { name: "Valley League", category: "mixed" as const, ...plan.settings };
  const { league, season } = await admin.call(endpoints.createLeague, { body });
  const [seasonId, joinCode] = [season.id, league.joinCode ?? ""];
  await admin.call(endpoints.moveSeason, { params: { id: seasonId }, body: { status: "registration" } });
  await referee.join(admin, "referee", seasonId);

  const teams: BuiltTeam[] = [];
  for (const teamPlan of plan.teams) {
    const team = await buildTeam(origin, teamPlan);
    const { id } = await team.coach.call(endpoints.registerTeam, { body: { joinCode, teamId: team.id } });
    await admin.call(endpoints.decideRegistration, { params: { id }, body: { status: "approved" } });
    teams.push(team);
  }
  if (teams.length >= 2)
    await admin.call(endpoints.moveSeason, { params: { id: seasonId }, body: { status: "active" } });

  let lastNumber = 0;
  /** Adds the next match day. A fixture's kickoff is in milliseconds, and its referee is the league's by default. */
  function addMatchDay(
    games: { home: { id: string }; away: { id: string }; kickoff: number; refereeId?: string | null }[],
  ) {
    const fixtures = games.map(({ home, away, kickoff, refereeId = referee.id }, index) => ({
      homeTeamId: home.id,
      awayTeamId: away.id,
      startsAt: new Date(kickoff).toISOString(),
      field: `Field ${(index % 3) + 1}`,
      refereeId,
    }));
    lastNumber += 1;
    const date = dateOf(fixtures[0]?.startsAt ?? season.startDate);
    return admin.call(endpoints.saveMatchDay, { body: { seasonId, number: lastNumber, date, fixtures } });
  }

  return { admin, referee, teams, leagueId: league.id, seasonId, joinCode, addMatchDay };
}
