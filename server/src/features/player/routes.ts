import { endpoints, type Actor } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { found, requireSeasonReader } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { asPerson, PERSON_COLUMNS, requireAcquaintance } from "../account/people";
import { personFinder } from "../awards/records";
import { seasonForMember, seasonRow } from "../season/seasons";
import { leadersOf } from "./leaders";
import { statsOfPlayer } from "./season-stats";
import { seasonsOfPlayer } from "./seasons";

/** A link to a player who has since been joined to another leads to that one. */
const personAt = async (db: Db, id: string): Promise<string> => (await personFinder(db, [id]))(id);

async function playerWithSeasons(db: Db, reader: Actor, id: string) {
  const userId = await personAt(db, id);
  await requireAcquaintance(db, reader, userId);
  const user = await db
    .selectFrom("users")
    .select(PERSON_COLUMNS)
    .where("id", "=", userId)
    .executeTakeFirst();
  return { ...asPerson(found(user, "player")), seasons: await seasonsOfPlayer(db, reader, userId) };
}

export function playerRoutes({ route, store: { db } }: Router): void {
  route(endpoints.leaders, async ({ actor, params, query }) => {
    await seasonForMember(db, actor, params.id);
    return leadersOf(db, params.id, query);
  });

  route(endpoints.player, ({ actor, params }) => playerWithSeasons(db, actor, params.id));

  route(endpoints.playerStats, async ({ actor, params, query: { seasonId } }) => {
    const [userId, season] = [await personAt(db, params.id), await seasonRow(db, seasonId)];
    if (actor.userId !== userId) requireSeasonReader(actor, season);
    return statsOfPlayer(db, userId, seasonId);
  });

  route(endpoints.playerPage, async ({ actor, params, query: { seasonId, limit } }) => {
    const player = await playerWithSeasons(db, actor, params.id);
    const { seasons, userId } = player;
    const shown =
      seasons.find(({ id }) => id === seasonId) ?? seasons.find(({ played }) => played) ?? seasons[0];
    const stats = shown && { seasonId: shown.id, ...(await statsOfPlayer(db, userId, shown.id, limit)) };
    return { ...player, stats: stats ?? null };
  });
}
