import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { withPointsRules } from "../season/points-rules";

export const leagueRow = async (db: Db, id: string) =>
  withPointsRules(
    found(await db.selectFrom("leagues").selectAll().where("id", "=", id).executeTakeFirst(), "league"),
  );
