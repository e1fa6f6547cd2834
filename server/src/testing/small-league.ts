import { endpoints } from "@flag-league/domain";
import { ApiGameDriver } from "../api-client/api-game";
import { buildLeague } from "../api-client/api-league";
import { ApiUser } from "../api-client/api-user";

export const MINUTE = 60_000;

const squad = (letter, names) =>
  names.map((name, place) => ({
    name: `${name} ${letter}`,
    jersey: [7, 8, 0][place],
    gender: ["men", "women", "men"][place],
  }));

const TEAMS = [
  { name: "Hawks", players: squad("Hawk", ["Max", "Mia", "Zed"]) },
  { name: "Owls", players: squad("Owl", ["Ole", "Oda", "Nil"]) },
  { name: "Bears", players: squad("Bear", ["Bo", "Bea", "Ben"]) },
];

/** Hawks and Owls, and Bears if asked for, each with a man at #7, a woman at #8 and a man at #0. */
export async function smallLeague(server, { teams = 2, ...settings } = {}) {
  const league = await buildLeague(server.origin, {
    settings: { minPlayers: 2, ...settings },
    teams: TEAMS.slice(0, teams),
  });
  const [hawks, owls, bears] = league.teams;
  const now = server.now ?? Date.now;

  /** A game on a match day of its own, half an hour past its kickoff unless told otherwise. */
  async function newGame(fixture = {}) {
    const day = await league.addMatchDay([
      { home: hawks, away: owls, kickoff: now() - 30 * MINUTE, ...fixture },
    ]);
    return Object.assign(await ApiGameDriver.open(league.referee, day.games[0].id), { day });
  }

  const liveGame = async (fixture, absent) => (await newGame(fixture)).begin(absent);

  return {
    ...league,
    hawks,
    owls,
    bears,
    newGame,
    liveGame,
    finalGame: async (plays, fixture, absent) =>
      (await liveGame(fixture, absent)).finish(plays, league.admin),
    standings: async () =>
      (await league.admin.call(endpoints.standings, { params: { id: league.seasonId } })).rows,
    feed: async () =>
      (await league.admin.call(endpoints.feed, { query: { leagueId: league.leagueId } })).items,
    moveTo: (status) =>
      league.admin.attempt(endpoints.moveSeason, { params: { id: league.seasonId }, body: { status } }),
  };
}

export const newUser = (server, name = "Sam Stranger", more = {}) =>
  ApiUser.signUp(server.origin, { name, ...more });

/** A play by the team's player at that place in its list. */
export const by = (type, team, ...places) => [
  type,
  team.id,
  ...places.map((place) => team.players[place].id),
];

/** An answer's status and code, to compare in one line. */
export const verdict = async (answer) => {
  const { status, body } = await answer;
  return [status, body.code].filter(Boolean).join(" ");
};

export const notificationsOf = async (user, type) =>
  (await user.call(endpoints.notifications, { query: {} })).items.filter(
    (item) => !type || item.type === type,
  );
