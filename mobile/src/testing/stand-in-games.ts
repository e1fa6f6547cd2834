import {
  applyBatch,
  forbidden,
  isRecordable,
  mayRecord,
  notFound,
  playIn,
  stampOf,
  type Action,
  type Actor,
  type Batch,
  type BatchReceipt,
  type HistoryEntry,
  type Receipt,
  type Sheet,
  type SheetSeen,
} from "@flag-league/domain";

export type AcceptedAction = {
  gameId: string;
  userId: string;
  action: Action;
  /** The sheet that it was accepted on. */
  before: Sheet;
  version: number;
  changeId: string;
  receivedAt: string;
};

export type StandInGames = ReturnType<typeof createStandInGames>;

/** Games in memory, changed by the same function as on the server. */
export function createStandInGames(now: () => string) {
  let sheets = new Map<string, Sheet>();
  const accepted: AcceptedAction[] = [];
  const acceptedIn = (gameId: string) => accepted.filter((entry) => entry.gameId === gameId);
  let edits = 0;

  function stored(gameId: string): Sheet {
    const sheet = sheets.get(gameId);
    if (!sheet) throw notFound("game");
    return sheet;
  }

  function read(actor: Actor, gameId: string): Sheet {
    if (!actor.roles.member.includes(stored(gameId).leagueId))
      throw forbidden("Only this league's members can see that.");
    return stored(gameId);
  }

  function record(actor: Actor, gameId: string, batch: Batch): BatchReceipt {
    const known = new Map(acceptedIn(gameId).map((entry) => [entry.action.clientId, entry]));
    const { sheet, steps, refusal, ...receipt } = applyBatch(stored(gameId), batch, {
      actor,
      now: now(),
      stored: known,
    });
    if (refusal && receipt.accepted === 0) throw refusal;
    sheets.set(gameId, sheet);
    for (const { action, before, after } of steps) {
      const { version, lastChangeId: changeId } = after;
      accepted.push({ gameId, userId: actor.userId, action, before, version, changeId, receivedAt: now() });
    }
    return { ...receipt, refusal: refusal && { status: refusal.status, ...refusal.toBody() } };
  }

  const assignedTo = ({ userId }: Actor) =>
    [...sheets.values()].filter(({ refereeId }) => refereeId === userId);

  return {
    accepted,
    stored,
    read,
    record,
    all: (): Sheet[] => [...sheets.values()],
    put: (sheet: Sheet): void => void sheets.set(sheet.id, sheet),

    /** As an edit of the fixture does, it raises the version. */
    edit(gameId: string, changes: Partial<Sheet>): void {
      const change = { version: stored(gameId).version + 1, lastChangeId: `edit-${(edits += 1)}` };
      sheets.set(gameId, { ...stored(gameId), ...changes, ...change });
    },

    /** Returns a function that restores the games as they are now. */
    backUp(): () => void {
      const saved = { sheets: new Map(sheets), accepted: [...accepted] };
      return () => {
        sheets = new Map(saved.sheets);
        accepted.splice(0, Infinity, ...saved.accepted);
      };
    },

    act(actor: Actor, gameId: string, { version, after, ...action }: Action & SheetSeen): Receipt {
      const made = record(actor, gameId, { version, after, actions: [action] });
      return {
        version: made.version,
        lastChangeId: made.lastChangeId,
        play: playIn(stored(gameId), action.clientId),
      };
    },

    copyFor(actor: Actor, gameId: string, unless?: string) {
      const sheet = read(actor, gameId);
      const own = acceptedIn(gameId).filter(({ userId }) => userId === actor.userId);
      return stampOf(sheet) === unless
        ? undefined
        : { sheet, clientIds: own.map(({ action }) => action.clientId) };
    },

    history(actor: Actor, gameId: string): HistoryEntry[] {
      if (!mayRecord(stored(gameId), actor))
        throw forbidden("Only this game's referee and the league's admins can see its history.");
      return acceptedIn(gameId).map(({ action, userId, version, receivedAt }) => ({
        ...action,
        userId,
        userName: userId,
        version,
        receivedAt,
      }));
    },

    assignedTo,
    stampsFor: (actor: Actor) => ({
      toStore: assignedTo(actor).filter(({ state }) => isRecordable(state)),
      played: assignedTo(actor).filter(({ state }) => !isRecordable(state)),
    }),
    sheetsFor: (actor: Actor, ids: readonly string[]) =>
      assignedTo(actor).filter(({ id, state }) => isRecordable(state) && ids.includes(id)),
  };
}
