import { conflict, type Actor, type Gender } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { newId } from "../../platform/ids";
import { freeJersey } from "../roster/entries";
import {
  editListedPlayer,
  insertListedPlayers,
  lockListedPlayer,
  requireOwnRecord,
} from "../roster/listed-players";
import { mayListFor } from "../roster/roster-access";
import { hasRoom } from "../roster/roster-changes";
import { requireAdmin } from "../../platform/http/access";
import { gameSummaryOf } from "../game/summaries";
import { shirtOfWalkOn, type RecordOnTeam } from "./join-access";
import { joinPlayers } from "./joining";

/** Makes a listed player of a walk-on who is nobody on the team. Returns their id. */
export async function listWalkOn(
  tx: Tx,
  actor: Actor,
  walkOn: RecordOnTeam,
  { id: userId = newId(), ...details }: { id?: string; displayName: string; gender: Gender },
): Promise<string> {
  const [{ db }, { teamId, walkOnGameId }] = [tx, walkOn];
  if (!walkOnGameId) throw conflict("not_a_walk_on", `${walkOn.displayName} is a listed player already.`);
  // The admin of a league that the team has left can still name its walk-ons, but adds nobody to its roster.
  const mayList = await mayListFor(db, actor, teamId);
  if (!mayList) requireAdmin(actor, (await gameSummaryOf(db, walkOnGameId)).leagueId);

  if (walkOn.sameAs === userId) {
    if (mayList) await editListedPlayer(tx, await lockListedPlayer(tx, actor, userId), details);
    return userId;
  }
  requireOwnRecord(walkOn);
  const worn = (await shirtOfWalkOn(db, walkOn)).jersey;
  const getsPlace = mayList && (await hasRoom(db, teamId));
  const jersey = getsPlace ? await freeJersey(db, { teamId, userId }, worn) : worn;
  await insertListedPlayers(tx, teamId, [{ ...details, userId, jersey }], getsPlace ? "active" : "removed");
  await joinPlayers(tx, walkOn, userId);
  return userId;
}
