import {
  applyBatch,
  checkInsOf,
  fixtureTitle,
  isRecordable,
  sidesOf,
  unnamedWalkOn,
  type Mark,
  type Sheet,
} from "@flag-league/domain";
import { NO_ACCESS } from "@/api/request-error";
import { heldBy } from "./holds";
import { onSheet, type QueuedAction, type StepContext, type StoredGame } from "./stored-game";

const tryOn = (sheet: Sheet, actions: readonly QueuedAction[], context: StepContext) =>
  applyBatch(sheet, { version: sheet.version, actions }, context);

const hasTeam = (sheet: Sheet, teamId: string): boolean =>
  sidesOf(sheet).some((side) => side.teamId === teamId);

/**
 * Why the server's sheet has no place for what was recorded, if it has none. The queue is then held on the sheet
 * that it was recorded with, so the referee keeps their teams and can go on.
 */
export function misfitOf(
  { sheet, pending }: StoredGame,
  latest: Sheet,
  context: StepContext,
): string | undefined {
  const { refusal } = tryOn(latest, pending, context);
  if (refusal?.status === 403) return `${NO_ACCESS}. ${refusal.message}`;
  const isOver =
    latest.seasonStatus === "closed" || (refusal?.code === "wrong_state" && !isRecordable(latest.state));
  if (isOver) return refusal?.message;

  const hasSameTeams = sidesOf(sheet).every(({ teamId }) => hasTeam(latest, teamId));
  const isOnlyCheckIn = !refusal && pending.every(({ kind }) => kind === "attendance");
  if (hasSameTeams || isOnlyCheckIn) return undefined;
  return `This fixture is now ${fixtureTitle(latest)}, and you recorded ${fixtureTitle(sheet)}.`;
}

const marksOf = (sheet: Sheet): Mark[] =>
  sheet.attendance.flatMap((player) =>
    checkInsOf(player)
      .filter(({ present, walkOn }) => present || walkOn)
      .map(({ userId, teamId, present, jersey, walkOn }) => {
        const hasTypedName = player.walkOn && player.displayName !== unnamedWalkOn(jersey);
        return {
          userId,
          teamId,
          present,
          jersey,
          walkOn,
          displayName: hasTypedName ? player.displayName : undefined,
        };
      }),
  );

/** A reset or a restore can take away the Start that the pending actions rest on. It is made again, with its check-in. */
function withStart(
  { sheet, pending }: StoredGame,
  latest: Sheet,
  { newId }: StepContext,
): readonly QueuedAction[] {
  const at = sheet.startedAt;
  if (!at || latest.startedAt || pending.length === 0 || pending.some(({ kind }) => kind === "start"))
    return pending;
  return [
    { kind: "attendance", marks: marksOf(sheet), clientId: newId(), at },
    { kind: "start", clientId: newId(), at },
    ...pending,
  ];
}

/** A restore can take away an admin's Reopen from between a submit and the correction that followed it. */
const withRecalls = (actions: readonly QueuedAction[], { newId }: StepContext): QueuedAction[] =>
  actions.flatMap((action, place) =>
    actions[place - 1]?.kind === "submit" && action.kind !== "recall" && action.kind !== "submit"
      ? [{ kind: "recall", clientId: newId(), at: action.at }, action]
      : action,
  );

/** Puts the pending actions on the server's sheet, ready to send. A hold lasts if that sheet refuses the first too. */
export function rebased(game: StoredGame, latest: Sheet, context: StepContext): StoredGame {
  const pending = withRecalls(withStart(game, latest, context), context);
  const moved = onSheet({ ...game, pending }, latest);
  const refusal = game.hold && tryOn(latest, pending.slice(0, 1), context).refusal;
  return refusal ? heldBy(moved, refusal) : moved;
}
