import { endpoints, shirtAndName } from "@flag-league/domain";
import { askByLink } from "../api-client/api-league";
import { newId } from "../platform/ids";
import { newUser, verdict } from "./small-league";

export const teamPage = ({ id, coach }, reader = coach) => reader.call(endpoints.team, { params: { id } });

export const shirtsOf = async (team) => (await teamPage(team)).roster.map(shirtAndName);

export const join = (user, first, second) =>
  verdict(user.attempt(endpoints.joinPlayers, { params: { id: first.id }, body: { userId: second.id } }));

export const part = (user, first) =>
  verdict(user.attempt(endpoints.partPlayers, { params: { id: first.id } }));

export const answer = (user, id, body) =>
  verdict(
    user.attempt(endpoints.answerRosterRequest, { params: { id }, body: { status: "approved", ...body } }),
  );

/** A new account, which asks through the team's link and is taken on as this listed player. */
export async function signUpAs(server, team, listed, more) {
  const user = await newUser(server, listed.name, more);
  const id = await askByLink(user, team);
  await team.coach.call(endpoints.answerRosterRequest, {
    params: { id },
    body: { status: "approved", sameAs: listed.id },
  });
  return user;
}

export async function addWalkOn(game, team, jersey, more) {
  const mark = { userId: newId(), teamId: team.id, present: true, walkOn: true, jersey, ...more };
  await game.act({ kind: "attendance", marks: [mark] });
  return { id: mark.userId };
}
