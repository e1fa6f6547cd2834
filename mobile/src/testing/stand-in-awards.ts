import {
  addUpStats,
  firstPlayTimes,
  flagOf,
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
  type Sheet,
  type Slot,
} from "@flag-league/domain";
import type { StandInGames } from "./stand-in-games";

type Given = Omit<Award, keyof ReturnType<typeof flagOf>> & { chosenFrom: ChosenFrom; finals: number };
type SeasonSlot = Slot & { seasonId: string };
type Scope = Omit<SeasonSlot, "category">;

type Setup = {
  games: StandInGames;
  genderOf(userId: string): Gender;
  leagueCategory: Category;
  now(): string;
};

const linesOf = (game: Sheet) =>
  game.attendance
    .filter(({ present }) => present)
    .map(({ userId, displayName, teamId, jersey, walkOn = false }) => ({
      ...addUpStats(game.stats.filter((line) => line.userId === userId)),
      userId,
      displayName,
      teamId,
      jersey,
      walkOn,
      teamName: teamId === game.homeTeamId ? game.homeTeamName : game.awayTeamName,
      startsAt: game.startsAt,
      firstPlayAt: firstPlayTimes(game.plays).get(userId),
    }));

/** Awards in memory, ranked and refused by the same functions as on the server. */
export function createStandInAwards({ games, genderOf, leagueCategory, now }: Setup) {
  const given: Given[] = [];

  const gamesIn = ({ seasonId, matchDayId }: Scope) =>
    games
      .all()
      .filter(
        (game) => game.seasonId === seasonId && (matchDayId === null || game.matchDayId === matchDayId),
      );

  const finalsIn = (scope: Scope) =>
    gamesIn(scope)
      .filter(({ state }) => state === "final")
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

  function contendersIn(scope: Scope) {
    return [...groupBy(finalsIn(scope).flatMap(linesOf), ({ userId }) => userId)].map(([userId, lines]) => {
      const first = lines.find(({ firstPlayAt }) => firstPlayAt);
      return {
        ...lines.reduce((_, latest) => latest),
        ...addUpStats(lines),
        photoUrl: null,
        gender: genderOf(userId),
        deleted: false,
        gamesPresent: lines.length,
        firstKickoffAt: first?.startsAt ?? null,
        firstPlayAt: first?.firstPlayAt ?? null,
        firstTapAt: null,
      };
    });
  }

  function history(seasonId: string): Award[] {
    const awards = given.filter((award) => award.seasonId === seasonId).reverse();
    return awards.map((award) => {
      const recount = { contenders: contendersIn(award), awards, personOf: (userId: string) => userId };
      const cause = finalsIn(award).length > award.finals ? "gamesAdded" : "correction";
      return {
        ...award,
        ...flagOf(award.rating, recheckAward({ ...award, changes: [] }, recount, { cause })),
      };
    });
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
      const list = listForSlot(facts, slot.category);
      return {
        ...list,
        ...facts,
        provisional: facts.unsettledGames.length > 0,
        unsettled: facts.unsettledGames.length,
        walkOns: facts.contenders.filter(({ walkOn, rating }) => walkOn && rating > 0),
        categoryChanges: [],
        candidates: list.candidates.map(({ player, ...placing }) => ({ ...player, ...placing })),
        listed: list.candidates.length,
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
        chosenFrom: rememberList(facts, wanted),
        finals: finalsIn(wanted).length,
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
