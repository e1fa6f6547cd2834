import {
  checkInsOf,
  creditsFor,
  firstPlayTimes,
  NO_STATS,
  playIdOf,
  recordedPlayersOf,
  statsOf,
  type Alias,
  type CheckIn,
  type CountedGame,
  type Play,
  type Sheet,
} from "@flag-league/domain";
import { flag, type Tables } from "../../platform/database/tables";

export function playOfRow(row: Tables["plays"], aliases: readonly Alias[]): Play {
  const credits = creditsFor(aliases, [row.firstPlayerId ?? undefined, row.secondPlayerId ?? undefined]);
  return {
    id: playIdOf(row.gameId, row.clientId),
    clientId: row.clientId,
    seq: row.seq,
    type: row.type,
    teamId: row.teamId,
    playerIds: credits.playerIds,
    secondPlayerId: credits.secondPlayerId,
    recordedAs: credits.recordedAs,
    before: row.before ?? undefined,
    points: row.points,
    undone: row.undone === 1,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
  };
}

export function rowOfPlay(gameId: string, play: Play): Tables["plays"] {
  const { seq, clientId, type, teamId, before = null, points, createdBy, createdAt } = play;
  const [firstPlayerId = null, secondPlayerId = null] = recordedPlayersOf(play);
  const undone = flag(play.undone);
  return {
    gameId,
    seq,
    clientId,
    type,
    teamId,
    firstPlayerId,
    secondPlayerId,
    before,
    points,
    undone,
    createdBy,
    createdAt,
  };
}

export const checkInOfRow = (row: Tables["checkIns"]): CheckIn => ({
  userId: row.userId,
  teamId: row.teamId,
  jersey: row.jersey,
  present: row.present === 1,
  named: row.named === 1,
  walkOn: row.walkOn === 1 || undefined,
  markedAt: row.markedAt ?? undefined,
  numberedAt: row.numberedAt ?? undefined,
});

/** Until Start, only those who were checked in or out are stored; the rest are read from the rosters. */
export const checkInRowsOf = ({ id, attendance, startedAt }: Sheet): Tables["checkIns"][] =>
  attendance
    .filter(({ named }) => named || startedAt !== null)
    .flatMap(checkInsOf)
    .map(
      ({ userId, teamId, jersey, present, named, walkOn = false, markedAt = null, numberedAt = null }) => ({
        gameId: id,
        userId,
        teamId,
        jersey,
        present: flag(present),
        named: flag(named),
        walkOn: flag(walkOn),
        markedAt,
        numberedAt,
      }),
    );

export function lineRowsOf(gameId: string, game: CountedGame): Tables["gamePlayers"][] {
  const firstPlays = firstPlayTimes(game.plays);
  const lines = new Map(statsOf(game).map((line) => [line.userId, line]));
  return game.attendance.map(({ userId, teamId, jersey, present }) => {
    const { td, xp, int, flagPulls, sacks, completions, catches, tdPasses, rating } =
      lines.get(userId) ?? NO_STATS;
    const firstPlayAt = firstPlays.get(userId) ?? null;
    return {
      gameId,
      userId,
      teamId,
      jersey,
      present: flag(present),
      firstPlayAt,
      td,
      xp,
      int,
      flagPulls,
      sacks,
      completions,
      catches,
      tdPasses,
      rating,
    };
  });
}
