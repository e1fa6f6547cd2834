import type { Db } from "../../platform/database/tables";

/** Returns a function that gives a row the name that its team has in this season. */
export async function teamNamer(db: Db, seasonId: string) {
  const teams = await db
    .selectFrom("registrations")
    .select(["teamId", "teamName"])
    .where("seasonId", "=", seasonId)
    .execute();
  const names = new Map(teams.map(({ teamId, teamName }) => [teamId, teamName]));
  return <Row extends { teamId: string }>(row: Row): Row & { teamName: string } =>
    Object.assign(row, { teamName: names.get(row.teamId) ?? "" });
}
