/** Filled in by `access.test.ts` before any case's input is made. */
export const callers = {};
export const world = {};

export const ADMIN = ["admin"];
export const COACH = ["coach"];
export const RECORDERS = ["admin", "referee"];
export const MEMBERS = ["admin", "referee", "otherReferee", "coach", "player", "otherCoach"];
export const SIGNED_IN = [...MEMBERS, "pendingCoach", "otherAdmin", "removed"];
export const ANYONE = [...SIGNED_IN, "signedOut"];

export const league = (more) => () => ({ params: { id: world.leagueId }, ...more });
export const season = (more) => () => ({ params: { id: world.seasonId, userId: "nobody" }, ...more });
export const team = (more) => () => ({
  params: { id: world.hawks.id, userId: "nobody", seasonId: world.seasonId },
  ...more,
});
export const inSeason = () => ({
  query: {
    seasonId: world.seasonId,
    category: "men",
    userId: world.player.id,
    firstTeamId: world.hawks.id,
    secondTeamId: world.owls.id,
  },
});
export const action = (fields) => () => ({
  params: { id: world.game.id },
  body: { clientId: "walk", version: 0, at: "2027-01-01T00:00:00Z", ...fields },
});
export const body = (fields) => () => ({ body: fields });
export const nothing = () => ({});
