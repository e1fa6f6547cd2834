import { Refusal } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { userChanged } from "../../platform/live/publish";
import { notify } from "../feed/news";
import { coachesOf } from "../roster/teams";
import type { SeasonRow } from "../season/seasons";
import { askToJoin } from "./asking";
import { tellCoaches } from "./registrations";

type AcceptedInvite = { id: string; userId: string; teamId: string | null };

/** Asks for the chosen team's place, or tells its coach what is left to do. */
async function enterTeam(tx: Tx, season: SeasonRow, { id, userId, teamId }: AcceptedInvite): Promise<void> {
  const opened = `${season.leagueName} has opened registration`;
  let leftToDo = "Choose the team to enter.";
  if (teamId && (await coachesOf(tx.db, teamId)).some((coach) => coach.userId === userId)) {
    try {
      const { teamName } = await askToJoin(tx, season, { teamId, requestedBy: userId });
      return await tellCoaches(tx, season, teamId, `${opened}, and ${teamName} has asked to join.`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      leftToDo = `Your team was not entered: ${error.message}`;
    }
  }
  await tx.db.updateTable("invites").set({ teamId: null }).where("id", "=", id).execute();
  const text = `${opened}. ${leftToDo}`;
  await notify(tx, [userId], {
    type: "invite",
    text,
    refKind: "invite",
    refId: id,
    leagueId: season.leagueId,
  });
}

/** What a season's new stage means for those whom it has invited. */
export async function moveInvitesOn(tx: Tx, season: SeasonRow): Promise<void> {
  const invites = await tx.db
    .selectFrom("invites")
    .innerJoin("users", "users.email", "invites.targetEmail")
    .select(["invites.id", "users.id as userId", "teamId", "acceptedBy"])
    .where("scopeId", "=", season.id)
    .where("kind", "<>", "player")
    .where("outcome", "is", null)
    .orderBy("acceptedAt")
    .execute();
  for (const invite of invites) {
    if (season.status === "registration" && invite.acceptedBy) await enterTeam(tx, season, invite);
    userChanged(tx, invite.userId, "invites");
  }
}
