import { forbidden, isAdminOf, type Actor, type Team, type TeamPlayer } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { isOnTeam, mayReadSeason } from "../../platform/http/access";
import { registrationsWhere } from "../registration/registrations";
import { mayListFor } from "../roster/roster-access";
import { rosterLimitOf } from "../roster/roster-limit";
import { seasonsOfTeam } from "../roster/roster-news";
import { coachesOf, rosterOf, teamRow } from "../roster/teams";
import { gamesOfRegistration } from "../season/season-teams";
import { recordsWithin } from "./records";
import { waitingRequestsOf } from "./requests";

/** The seasons that show the team, which one that it has left does if it has results. Unclosed ones come first. */
async function seasonsShowing(db: Db, teamId: string) {
  const seasons = await seasonsOfTeam(db, teamId)
    .select(["seasons.id", "seasons.name", "leagueName", "closedAt"])
    .where((eb) =>
      eb.or([
        eb("registrations.status", "=", "approved"),
        eb.exists(gamesOfRegistration(eb).where("state", "<>", "cancelled")),
      ]),
    )
    .orderBy("startDate", "desc")
    .orderBy("seasons.number", "desc")
    .execute();
  return seasons.sort((a, b) => Number(a.closedAt !== null) - Number(b.closedAt !== null));
}

export async function teamFor(db: Db, actor: Actor, teamId: string): Promise<Team> {
  const { id, name, linkCode } = await teamRow(db, teamId);
  const seasons = (await seasonsShowing(db, id)).filter((season) => mayReadSeason(actor, season));
  if (!isOnTeam(actor, id) && seasons.length === 0)
    throw forbidden("Only this team and its leagues can see it.");

  const isCoach = actor.roles.coach.includes(id);
  const seasonIds = seasons
    .filter(({ leagueId }) => isCoach || isAdminOf(actor, leagueId))
    .map(({ id }) => id);
  const isInCharge = isCoach || seasonIds.length > 0;
  const mayList = isInCharge && (await mayListFor(db, actor, id));
  const shown = ({ gender, ...player }: TeamPlayer): TeamPlayer =>
    mayList && !player.hasAccount ? { ...player, gender } : player;
  return {
    id,
    name,
    rosterMax: await rosterLimitOf(db, id),
    coaches: await coachesOf(db, id),
    roster: (await rosterOf(db, id)).map(shown),
    seasons,
    mayList,
    formerPlayers: isInCharge ? (await rosterOf(db, id, "removed")).map(shown) : [],
    ...(isInCharge ? await recordsWithin(db, { teamId, mayList, seasonIds }) : { walkOns: [], joins: [] }),
    registrations: isCoach ? await registrationsWhere(db, "teamId", id) : [],
    requests: isCoach ? await waitingRequestsOf(db, id) : [],
    linkCode: isCoach ? linkCode : null,
  };
}
