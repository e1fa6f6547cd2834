import {
  awardTitle,
  conflict,
  inSentence,
  refuseAward,
  rememberList,
  type Actor,
  type Slot,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { notify, postToFeed } from "../feed/news";
import { found, idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import {
  lockSeason,
  requireUnclosed,
  seasonForAdmin,
  seasonToChange,
  type SeasonRow,
} from "../season/seasons";
import { awardsOf } from "./history";
import { factsOf } from "./lists";

type Wanted = Slot & { id?: string; seasonId: string; userId: string; rating: number };

async function announceAward(
  tx: Tx,
  season: SeasonRow,
  award: { id: string; userId: string },
  text: string,
): Promise<void> {
  const { leagueId, id: seasonId } = season;
  const news = {
    type: "award",
    subjectId: award.userId,
    text,
    refKind: "award",
    refId: award.id,
    leagueId,
    seasonId,
  } as const;
  await postToFeed(tx, news);
  await notify(tx, [award.userId], news);
}

/** The rule is checked here to say why, and by two unique indexes so that no path can break it. Returns the id. */
export async function giveAward(tx: Tx, actor: Actor, { id = newId(), ...wanted }: Wanted): Promise<string> {
  const { db, now } = tx;
  const season = await lockSeason(tx, await seasonForAdmin(db, actor, wanted.seasonId));
  const sameId = await db.selectFrom("awards").selectAll().where("id", "=", id).executeTakeFirst();
  if (sameId) {
    const isRepeat = (["seasonId", "matchDayId", "category", "userId"] as const).every(
      (key) => sameId[key] === wanted[key],
    );
    if (isRepeat) return id;
    throw idTaken();
  }
  requireUnclosed(season);
  const facts = await factsOf(db, season, wanted.matchDayId);
  const refusal = refuseAward(wanted, facts);
  if (refusal) throw refusal;

  await db
    .insertInto("awards")
    .values({
      id,
      ...wanted,
      number: (await awardsOf(db, season.id)).length + 1,
      chosenFrom: JSON.stringify(rememberList(facts, wanted.category)),
      ratingNow: wanted.rating,
      leaderChanged: 0,
      awardedBy: actor.userId,
      awardedAt: now,
    })
    .execute();
  const title = inSentence(awardTitle(wanted.category, facts.matchDayNumber));
  await announceAward(tx, season, { id, ...wanted }, `is the ${title}, with a rating of ${wanted.rating}.`);
  return id;
}

export async function revokeAward(tx: Tx, actor: Actor, id: string, reason: string): Promise<void> {
  const { db, now } = tx;
  const { seasonId } = found(
    await db.selectFrom("awards").select("seasonId").where("id", "=", id).executeTakeFirst(),
    "award",
  );
  const season = await seasonToChange(tx, actor, seasonId);
  const award = found(
    (await awardsOf(db, seasonId)).find((given) => given.id === id),
    "award",
  );
  if (award.revokeReason === reason) return;
  if (award.revokedAt) throw conflict("already_revoked", "This award has already been revoked.");

  await db
    .updateTable("awards")
    .set({ revokedAt: now, revokedBy: actor.userId, revokeReason: reason })
    .where("id", "=", id)
    .execute();
  await announceAward(
    tx,
    season,
    award,
    `is no longer the ${inSentence(awardTitle(award.category, award.matchDayNumber))}: ${reason}`,
  );
}
