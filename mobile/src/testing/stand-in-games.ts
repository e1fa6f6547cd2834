import {
  applyBatch,
  forbidden,
  notFound,
  playIn,
  type Action,
  type Actor,
  type Receipt,
  type Sheet,
} from "@flag-league/domain";

export type AcceptedAction = {
  gameId: string;
  userId: string;
  action: Action;
  version: number;
  changeId: string;
};

export type StandInGames = ReturnType<typeof createStandInGames>;

/** Games in memory, changed by the same function as on the server. */
export function createStandInGames(now: () => string) {
  const sheets = new Map<string, Sheet>();
  const accepted: AcceptedAction[] = [];

  function stored(gameId: string): Sheet {
    const sheet = sheets.get(gameId);
    if (!sheet) throw notFound("game");
    return sheet;
  }

  return {
    accepted,
    stored,
    all: (): Sheet[] => [...sheets.values()],
    put: (sheet: Sheet): void => void sheets.set(sheet.id, sheet),

    /** As an edit of the fixture does, it raises the version. */
    edit(gameId: string, changes: Partial<Sheet>): void {
      sheets.set(gameId, { ...stored(gameId), ...changes, version: stored(gameId).version + 1 });
    },

    read(actor: Actor, gameId: string): Sheet {
      if (!actor.roles.member.includes(stored(gameId).leagueId))
        throw forbidden("Only this league's members can see that.");
      return stored(gameId);
    },

    act(actor: Actor, gameId: string, { version, ...action }: Action & { version: number }): Receipt {
      const ofGame = accepted.filter((entry) => entry.gameId === gameId);
      const context = {
        actor,
        now: now(),
        stored: new Map(ofGame.map((entry) => [entry.action.clientId, entry])),
      };
      const { sheet, steps, refusal, ...made } = applyBatch(
        stored(gameId),
        { version, actions: [action] },
        context,
      );
      if (refusal) throw refusal;
      sheets.set(gameId, sheet);
      for (const { after } of steps)
        accepted.push({
          gameId,
          userId: actor.userId,
          action,
          version: after.version,
          changeId: after.lastChangeId,
        });
      return { version: made.version, lastChangeId: made.lastChangeId, play: playIn(sheet, action.clientId) };
    },
  };
}
