import {
  fieldOf,
  groundsOf,
  standsAsGiven,
  type Actor,
  type Award,
  type AwardExplanation,
  type ChosenFrom,
  type Grounds,
} from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { seasonForMember, type SeasonRow } from "../season/seasons";
import { eligibilityIn } from "./categories";
import { contendersIn } from "./contenders";
import { inFull, parseList, selectAwards, withHolderNames } from "./history";
import { personFinder } from "./records";

/** Where many were level at the top, only these few are named. */
const MOST_PASSED_OVER = 3;

/** For an award that kept no grounds: those that its games give now, unless they have plainly changed. */
async function recountGrounds(
  db: Db,
  season: SeasonRow,
  award: Award,
  chosenFrom: ChosenFrom,
): Promise<Grounds | undefined> {
  const { seasonId, matchDayId, userId, category } = award;
  const recount = {
    contenders: await contendersIn(db, { seasonId, matchDayId }, await eligibilityIn(db, season)),
    awards: await selectAwards(db, seasonId).execute(),
    personOf: await personFinder(db, chosenFrom.leaderIds),
  };
  return standsAsGiven({ ...award, chosenFrom }, recount)
    ? groundsOf(userId, fieldOf(category, chosenFrom, recount))
    : undefined;
}

/** Returns the player that any of these ids now counts for, by their present name. */
async function playerNamer(db: Db, recordIds: string[]) {
  const personOf = await personFinder(db, recordIds);
  const people = await db
    .selectFrom("users")
    .select(["id as userId", "displayName"])
    .where("id", "in", anyOf(recordIds.map(personOf)))
    .execute();
  return (recordId: string) =>
    found(
      people.find(({ userId }) => userId === personOf(recordId)),
      "player",
    );
}

export async function explainAward(db: Db, actor: Actor, id: string): Promise<AwardExplanation> {
  const stored = found(
    await db.selectFrom("awards").select(["seasonId", "chosenFrom"]).where("id", "=", id).executeTakeFirst(),
    "award",
  );
  const season = await seasonForMember(db, actor, stored.seasonId);
  const awardsAmong = (ids: string[]) => selectAwards(db, season.id).where("awards.id", "in", anyOf(ids));
  const award = found((await inFull(awardsAmong([id])))[0], "award");
  const chosenFrom = parseList(stored.chosenFrom);
  const { listed, leaderIds, playedAs } = chosenFrom;

  const grounds = chosenFrom.grounds ?? (await recountGrounds(db, season, award, chosenFrom));
  const { stats = null, rows = [], holders = [] } = grounds ?? {};
  const wasTop = leaderIds.some((userId) => playedAs.includes(userId));
  const passedOverIds = wasTop ? [] : leaderIds.slice(0, MOST_PASSED_OVER);
  const playerOf = await playerNamer(db, [...passedOverIds, ...rows.map(({ userId }) => userId)]);
  const held = await withHolderNames(awardsAmong(holders.map(({ awardId }) => awardId))).execute();
  const heldById = new Map(held.map((other) => [other.id, other]));
  return {
    award,
    season,
    listed,
    passedOver: passedOverIds.map(playerOf),
    figures: chosenFrom.grounds ? "kept" : grounds ? "recounted" : "lost",
    stats,
    rows: rows.map((row) => ({ ...row, ...playerOf(row.userId) })),
    holders: holders.map(({ awardId, rating }) => {
      const other = found(heldById.get(awardId), "award");
      return { ...other, rating, award: other };
    }),
  };
}
