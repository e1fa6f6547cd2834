import { compareNames, conflict, sameName, type SeasonTeam } from "@flag-league/domain";
import type { ExpressionBuilder } from "kysely";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db, type Tables } from "../../platform/database/tables";
import { seasonChanged } from "../../platform/live/publish";

/** The registered team's games in that season, for a query that has `registrations` in it. */
export const gamesOfRegistration = (eb: ExpressionBuilder<Tables, "registrations">) =>
  eb
    .selectFrom("games")
    .select("games.id")
    .whereRef("games.seasonId", "=", "registrations.seasonId")
    .where((game) =>
      game.or([
        game("homeTeamId", "=", game.ref("registrations.teamId")),
        game("awayTeamId", "=", game.ref("registrations.teamId")),
      ]),
    );

/** The approved teams, and those that have left but keep their results. Each has the name that it had in the season. */
export async function teamsOfSeason(db: Db, seasonId: string): Promise<SeasonTeam[]> {
  const rows = await db
    .selectFrom("registrations")
    .select(["teamId as id", "teamName as name", "status"])
    .where("seasonId", "=", seasonId)
    .where((eb) =>
      eb.or([
        eb("status", "=", "approved"),
        eb.exists(gamesOfRegistration(eb).where("state", "<>", "cancelled")),
      ]),
    )
    .execute();
  return rows
    .map(({ status, ...team }) => ({ ...team, withdrawn: status !== "approved" }))
    .sort((a, b) => compareNames(a.name, b.name));
}

/** Two teams that a season shows, or that have asked to join it, never share a name. Its league must be locked. */
export async function requireOwnName(
  db: Db,
  { seasonId, leagueName }: { seasonId: string; leagueName: string },
  team: { id: string; name: string },
  field: string,
): Promise<void> {
  const waiting = await db
    .selectFrom("registrations")
    .select(["teamId as id", "teamName as name"])
    .where("seasonId", "=", seasonId)
    .where("status", "=", "pending")
    .execute();
  const namesake = [...(await teamsOfSeason(db, seasonId)), ...waiting].find(
    ({ id, name }) => id !== team.id && sameName(name, team.name),
  );
  if (!namesake) return;
  const message = `${leagueName} already has a team called ${namesake.name}, so this one needs another name.`;
  throw conflict("name_taken", message, { field });
}

/** Gives a team's new name to its unclosed seasons, or refuses it. A closed season keeps the name that it knew. */
export async function renameInSeasons(tx: Tx, teamId: string, name: string): Promise<void> {
  await tx.lock("team", teamId);
  const unclosed = tx.db
    .selectFrom("registrations")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .select(["leagueId", "leagueName", "seasonId", "seasons.number as seasonNumber", "registrations.status"])
    .where("teamId", "=", teamId)
    .where("seasons.status", "<>", "closed");
  await tx.lock(
    "league",
    (await unclosed.execute()).map(({ leagueId }) => leagueId),
  );

  const entries = await unclosed.execute();
  for (const entry of entries) {
    const shown = (await teamsOfSeason(tx.db, entry.seasonId)).some(({ id }) => id === teamId);
    if (shown || entry.status === "pending") await requireOwnName(tx.db, entry, { id: teamId, name }, "name");
    seasonChanged(tx, entry, "registrations");
  }
  await tx.db
    .updateTable("registrations")
    .set({ teamName: name })
    .where("teamId", "=", teamId)
    .where("seasonId", "in", anyOf(entries.map(({ seasonId }) => seasonId)))
    .execute();
}
