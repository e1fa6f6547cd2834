import type { Actor } from "@flag-league/domain";
import type { Selectable } from "kysely";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db, type Tables } from "../../platform/database/tables";
import { rolesChanged } from "../account/roles";
import { awardsFollowParting, requireRightToPart } from "../awards/joined-players";
import { lockGamesOfPlayers, recountPlayers } from "../game/joined-players";
import { endSpell, entryOf, freeJersey, putEntry } from "../roster/entries";
import { addToRoster, hasRoom } from "../roster/roster-changes";
import { rosterLimitOf } from "../roster/roster-limit";
import { rosterChanged, tellOfRole } from "../roster/roster-news";
import { rosterOf } from "../roster/teams";
import { followersOf, linksTo } from "./chains";
import type { RecordOnTeam } from "./join-access";
import { handBackPlace, handOverPlace, isActive, membersOf, type PlacesBefore } from "./roster-places";

type JoinRow = Selectable<Tables["playerJoins"]>;

const placesOf = ({ places }: JoinRow): PlacesBefore => JSON.parse(places ?? "") as PlacesBefore;

/** Takes back the oldest of one person's joins, as if it had never been: the later ones come off and go on again. */
async function takeBackOldest(db: Db, [join, ...older]: readonly JoinRow[]): Promise<void> {
  if (!join) return;
  const [before, [, second]] = [placesOf(join), membersOf(join)];
  const shared = await entryOf(db, second);
  await handBackPlace(db, join, before, join.joinedAt);
  if (older.length === 0) return;

  await takeBackOldest(db, older);
  const places = JSON.stringify(await handOverPlace(db, join));
  await db.updateTable("playerJoins").set({ places }).where("firstId", "=", join.firstId).execute();
  const hadOwnPlace = shared?.status === "active" && !isActive(before.first) && !isActive(before.second);
  if (hadOwnPlace)
    await putEntry(db, second, { ...shared, jersey: await freeJersey(db, second, shared.jersey) });
}

async function partPlaces(tx: Tx, join: JoinRow, personId: string): Promise<void> {
  const [{ db }, { teamId, firstId }] = [tx, join];
  const person = { teamId, userId: personId };
  const wasOnRoster = isActive(await entryOf(db, person));
  const newestFirst = await db
    .selectFrom("playerJoins")
    .innerJoin("users", "users.id", "playerJoins.firstId")
    .selectAll("playerJoins")
    .where((eb) => eb.and({ teamId, sameAs: personId }))
    .where("places", "is not", null)
    .where("number", ">=", join.number)
    .orderBy("number", "desc")
    .execute();
  await takeBackOldest(db, newestFirst);

  // The first has their place again even if the wrong person has since left, but never beyond the roster's limit.
  const { first } = placesOf(join);
  if (isActive(first) && (await hasRoom(db, teamId))) await addToRoster(tx, teamId, firstId, first.jersey);
  if ((await rosterOf(db, teamId)).length > (await rosterLimitOf(db, teamId)))
    await endSpell(tx, { teamId, userId: firstId });

  if (!wasOnRoster || isActive(await entryOf(db, person))) return;
  await rolesChanged(tx, [personId]);
  const text = (team: string) =>
    `You were taken for another player, and are no longer on the roster of ${team}.`;
  await tellOfRole(tx, teamId, personId, text);
}

/** Undoes the join of this record. Whatever was joined to it goes with it. */
export async function partPlayers(tx: Tx, actor: Actor, first: RecordOnTeam): Promise<void> {
  const [{ db }, { userId: firstId, sameAs: secondId, teamId }] = [tx, first];
  const join = await db
    .selectFrom("playerJoins")
    .selectAll()
    .where("firstId", "=", firstId)
    .executeTakeFirst();
  if (!join || !secondId) return;
  await tx.lock("user", [firstId, secondId]);
  await requireRightToPart(tx, actor, { firstId, secondId });
  await lockGamesOfPlayers(tx, [firstId, secondId]);

  const followers = followersOf(await linksTo(db, secondId), firstId);
  if (join.places) await partPlaces(tx, join, secondId);
  await db.deleteFrom("playerJoins").where("firstId", "=", firstId).execute();
  await db.updateTable("users").set({ sameAs: null, sameAsSince: null }).where("id", "=", firstId).execute();
  await db.updateTable("users").set({ sameAs: firstId }).where("id", "in", anyOf(followers)).execute();

  await awardsFollowParting(tx, { firstId, secondId }, await recountPlayers(tx, [firstId, secondId]));
  await rosterChanged(tx, teamId);
}
