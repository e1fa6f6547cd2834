import { conflict, type Actor, type Gender } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { seasonChanged } from "../../platform/live/publish";
import { seasonToChange } from "../season/seasons";
import { eligibilityIn, overrideCategory } from "./categories";
import { reflagAwards } from "./recheck";

type Adoption = { seasonId: string; userId: string; gender: Gender };

/** An admin can only follow a profile, never choose a category for someone. */
export async function adoptCategory(
  tx: Tx,
  actor: Actor,
  { seasonId, userId, gender }: Adoption,
): Promise<void> {
  const season = await seasonToChange(tx, actor, seasonId);
  const player = (await eligibilityIn(tx.db, season)).get(userId);
  if (!player || player.deleted)
    throw conflict("not_eligible", "This player has no category to change in this season.");
  if (player.profileGender !== gender)
    throw conflict("profile_changed", "This player's profile has another category. Check the list again.");
  if (player.gender === gender) return;
  await overrideCategory(tx, seasonId, userId, gender);
  await reflagAwards(tx, season, { cause: "category" });
  seasonChanged(tx, season, "awards");
}
