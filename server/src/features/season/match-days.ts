import type { Db } from "../../platform/database/tables";

export const matchDayRows = (db: Db, seasonId: string) =>
  db.selectFrom("matchDays").selectAll().where("seasonId", "=", seasonId).orderBy("number").execute();
