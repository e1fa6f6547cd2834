import {
  awardTitle,
  conflict,
  inSentence,
  refuseAward,
  rememberList,
  type Actor,
  type Choice,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { notify, postToFeed } from "../feed/news";
import { found, idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { seasonChanged } from "../../platform/live/publish";
import {
  lockSeason,
  requireUnclosed,
  seasonForAdmin,
  seasonToChange,
  type SeasonRow,
} from "../season/seasons";
import { selectAwards } from "./history";
import { factsOf } from "./lists";
import { recordFinder } from "./records";

type Wanted = Choice & { id?: string; seasonId: string };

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
  seasonChanged(tx, season, "awards");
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

  const { seasonId, matchDayId, category, userId, rating } = wanted;
  const latest = await selectAwards(db, seasonId).select("awards.number").limit(1).executeTakeFirst();
  const chosenFrom = rememberList(facts, wanted, await recordFinder(db, seasonId, matchDayId));
  await db
    .insertInto("awards")
    .values({
      id,
      seasonId,
      matchDayId,
      category,
      userId,
      rating,
      number: (latest?.number ?? 0) + 1,
      chosenFrom: JSON.stringify(chosenFrom),
      awardedBy: actor.userId,
      awardedAt: now,
    })
    .execute();
  const title = inSentence(awardTitle(category, facts.matchDayNumber));
  await announceAward(tx, season, { id, userId }, `is the ${title}, with a rating of ${rating}.`);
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
    await selectAwards(db, seasonId)
      .select(["revokedAt", "revokeReason"])
      .where("awards.id", "=", id)
      .executeTakeFirst(),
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
