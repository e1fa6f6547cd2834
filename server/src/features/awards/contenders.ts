import type { Db } from "../../platform/database/tables";
import { playerSums, type PlayerSum, type SumScope } from "../stats/player-sums";
import type { Eligibility } from "./categories";

const WALK_ON: Eligibility = { gender: "other", profileGender: "other", deleted: false };

export async function contendersIn(
  db: Db,
  scope: SumScope,
  eligibility: ReadonlyMap<string, Eligibility>,
): Promise<(PlayerSum & Eligibility)[]> {
  const sums = await playerSums(db, scope);
  return sums.map((player) => Object.assign(player, eligibility.get(player.userId) ?? WALK_ON));
}
