import { withoutNote, type BatchStep, type Sheet } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { seasonChanged } from "../../platform/live/publish";
import { awardsFollowBatch } from "../awards/follow-games";
import { publishGame } from "../game/summaries";
import { announceStep, askWhoWalkedOn, tellAdmins } from "./announce-action";

/** Past this, viewers reload the sheet instead. */
const MOST_EVENT_BYTES = 6000;

type Recorded = {
  before: Sheet;
  after: Sheet;
  steps: BatchStep[];
  userId: string;
  countedForAwards: boolean;
};

function tellViewers(tx: Tx, { before, after, steps, userId }: Recorded): void {
  const actions = steps.map(({ action }) => withoutNote(action));
  let room = MOST_EVENT_BYTES;
  const fits = actions.every((action) => (room -= Buffer.byteLength(JSON.stringify(action))) > 0);
  publishGame(tx, after, { userId, lastChangeId: after.lastChangeId, ...(fits && { actions }) });
  if (steps.some((step) => step.after.state !== before.state))
    seasonChanged(tx, after, "results", { matchDayId: after.matchDayId });
}

/** What follows from a batch, beyond its own game's sheet. */
export async function followUp(tx: Tx, recorded: Recorded): Promise<void> {
  const { before, after, steps, userId } = recorded;
  // The 24 hours to an automatic final run from the last time that the sheet was handed in.
  if (after.state === "submitted" && steps.some((step) => step.before.state === "live")) {
    await tx.db.updateTable("games").set({ submittedAt: tx.now }).where("id", "=", after.id).execute();
    await tellAdmins(tx, after, "submitted", userId);
  }
  if (after.noShowTeamIds.some((teamId) => !before.noShowTeamIds.includes(teamId)))
    await tellAdmins(tx, after, "noShow", userId);
  for (const step of steps) await announceStep(tx, step);
  await askWhoWalkedOn(tx, before, after);
  await awardsFollowBatch(tx, recorded);
  tellViewers(tx, recorded);
}
