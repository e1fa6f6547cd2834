import { attendanceRate, groupBy, sumOf, type SeasonTeam } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { byDisplayName } from "../account/people";
import type { SeasonRow } from "../season/seasons";

const turnoutOf = (present: number, games: number) => ({
  present,
  games,
  rate: attendanceRate(present, games),
});

/** Over submitted and final games. Until the close, a player who has had no game yet is listed without a rate. */
export async function attendanceOfSeason(
  db: Db,
  { id: seasonId, status }: SeasonRow,
  teams: readonly SeasonTeam[],
  playersOf?: string,
) {
  const teamIds = anyOf(teams.map(({ id }) => id));
  const played = db
    .selectFrom("games")
    .select("id")
    .where("seasonId", "=", seasonId)
    .where("state", "in", ["submitted", "final"]);
  const counts = await db
    .selectFrom("gamePlayers")
    .select(({ fn }) => [
      "userId",
      "teamId",
      fn.sum<number>("present").as("present"),
      fn.countAll<number>().as("games"),
    ])
    .where("gameId", "in", played)
    .where("teamId", "in", teamIds)
    .groupBy(["userId", "teamId"])
    .execute();
  const countsOf = new Map(counts.map((row) => [`${row.teamId} ${row.userId}`, row]));

  // Whoever was on a game's roster has a roster entry, removed or not.
  const entries = await db
    .selectFrom("rosterEntries")
    .innerJoin("users", "users.id", "rosterEntries.userId")
    .select(["userId", "teamId", "displayName", "status"])
    .where("teamId", "in", teamIds)
    .where("sameAs", "is", null)
    .execute();
  const stillPlaying = new Set(
    teams.filter((team) => !team.withdrawn && status !== "closed").map(({ id }) => id),
  );
  const players = entries.flatMap((entry) => {
    const { present = 0, games = 0 } = countsOf.get(`${entry.teamId} ${entry.userId}`) ?? {};
    return games > 0 || (entry.status === "active" && stillPlaying.has(entry.teamId))
      ? { ...entry, ...turnoutOf(present, games) }
      : [];
  });

  const playersByTeam = groupBy(players, ({ teamId }) => teamId);
  return {
    players: (playersOf ? (playersByTeam.get(playersOf) ?? []) : players).sort(byDisplayName),
    teams: teams.map(({ id, name, withdrawn }) => {
      const own = playersByTeam.get(id) ?? [];
      return {
        teamId: id,
        teamName: name,
        withdrawn,
        ...turnoutOf(
          sumOf(own, (row) => row.present),
          sumOf(own, (row) => row.games),
        ),
      };
    }),
  };
}
