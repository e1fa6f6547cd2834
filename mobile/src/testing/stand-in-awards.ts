import {
  addUpStats,
  firstPlayTimes,
  forbidden,
  groupBy,
  isAdminOf,
  isSameSlot,
  isSettled,
  listForSlot,
  notFound,
  recheckAward,
  refuseAward,
  rememberList,
  type Actor,
  type Award,
  type Category,
  type ChosenFrom,
  type Gender,
  type Slot,
} from "@flag-league/domain";
import type { StandInGames } from "./stand-in-games";

type Given = Omit<Award, "flagged" | "ratingNow" | "leaderChanged"> & { chosenFrom: ChosenFrom };
type SeasonSlot = Slot & { seasonId: string };

type Setup = {
  games: StandInGames;
  genderOf(userId: string): Gender;
  leagueCategory: Category;
  now(): string;
};

/** Awards in memory, ranked and refused by the same functions as on the server. */
export function createStandInAwards({ games, genderOf, leagueCategory, now }: Setup) {
  const given: Given[] = [];

  const gamesIn = ({ seasonId, matchDayId }: Omit<SeasonSlot, "category">) =>
    games
      .all()
      .filter(
        (game) => game.seasonId === seasonId && (matchDayId === null || game.matchDayId === matchDayId),
      );

  function contendersIn(scope: Omit<SeasonSlot, "category">) {
    const finals = gamesIn(scope).filter(({ state }) => state === "final");
    const lines = finals.flatMap((game) =>
      game.stats.map((line) => ({
        ...line,
        displayName: game.attendance.find(({ userId }) => userId === line.userId)?.displayName ?? "",
        firstPlayAt: firstPlayTimes(game.plays).get(line.userId),
      })),
    );
    return [...groupBy(lines, ({ userId }) => userId)].map(([userId, own]) => ({
      ...addUpStats(own),
      userId,
      displayName: own[0]?.displayName ?? "",
      photoUrl: null,
      gender: genderOf(userId),
      deleted: false,
      gamesPresent: own.length,
      firstPlayAt: own.flatMap(({ firstPlayAt }) => firstPlayAt ?? []).sort()[0] ?? null,
    }));
  }

  function history(seasonId: string): Award[] {
    return given
      .filter((award) => award.seasonId === seasonId)
      .map((award) => {
        const check = recheckAward(award, contendersIn(award));
        return { ...award, ...check, flagged: check.leaderChanged || check.ratingNow !== award.rating };
      })
      .reverse();
  }

  function factsFor(actor: Actor, slot: SeasonSlot) {
    const [anyGame] = gamesIn({ ...slot, matchDayId: null });
    if (!anyGame) throw notFound("season");
    if (!isAdminOf(actor, anyGame.leagueId)) throw forbidden("Only this league's admins can do that.");
    return {
      leagueCategory,
      standing: history(slot.seasonId).filter(({ revokedAt }) => revokedAt === null),
      unsettledGames: gamesIn(slot).filter(({ state }) => !isSettled(state)),
      contenders: contendersIn(slot),
    };
  }

  return {
    history,

    list(actor: Actor, slot: SeasonSlot) {
      const facts = factsFor(actor, slot);
      const award = facts.standing.find((standing) => isSameSlot(standing, slot)) ?? null;
      return {
        ...listForSlot(facts, slot.category),
        ...facts,
        provisional: facts.unsettledGames.length > 0,
        award,
      };
    },

    give(
      actor: Actor,
      {
        id = `award-${given.length + 1}`,
        ...wanted
      }: SeasonSlot & { id?: string; userId: string; rating: number },
    ) {
      const facts = factsFor(actor, wanted);
      if (given.some((award) => award.id === id)) return { id };
      const refusal = refuseAward(wanted, facts);
      if (refusal) throw refusal;
      given.push({
        ...wanted,
        id,
        kind: wanted.matchDayId ? "matchDay" : "season",
        matchDayNumber: wanted.matchDayId ? (gamesIn(wanted)[0]?.matchDayNumber ?? null) : null,
        displayName: facts.contenders.find(({ userId }) => userId === wanted.userId)?.displayName ?? "",
        photoUrl: null,
        chosenFrom: rememberList(facts, wanted.category),
        awardedAt: now(),
        awardedByName: actor.userId,
        revokedAt: null,
        revokedByName: null,
        revokeReason: null,
      });
      return { id };
    },

    revoke(actor: Actor, id: string, revokeReason: string) {
      const award = given.find((candidate) => candidate.id === id);
      if (!award) throw notFound("award");
      factsFor(actor, award);
      Object.assign(award, { revokedAt: now(), revokedByName: actor.userId, revokeReason });
      return {};
    },
  };
}
