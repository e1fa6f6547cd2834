import {
  applyAction,
  conflict,
  forbidden,
  notFound,
  Refusal,
  refuseActor,
  type Action,
  type Actor,
  type Receipt,
  type Sheet,
} from "@flag-league/domain";

export type AcceptedAction = { gameId: string; userId: string; action: Action; version: number };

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

    act(actor: Actor, gameId: string, action: Action & { version: number }): Receipt {
      const receipt = (version: number) => ({
        version,
        play: stored(gameId).plays.find(({ clientId }) => clientId === action.clientId),
      });
      const earlier = accepted.find(
        (entry) => entry.gameId === gameId && entry.action.clientId === action.clientId,
      );
      if (earlier?.userId === actor.userId) return receipt(earlier.version);
      if (earlier)
        throw (
          refuseActor(stored(gameId), action.kind, actor) ??
          conflict("client_id_taken", "That clientId is used.")
        );

      const next = applyAction(stored(gameId), action, actor, now());
      if (next instanceof Refusal) throw next;
      sheets.set(gameId, next);
      accepted.push({ gameId, userId: actor.userId, action, version: next.version });
      return receipt(next.version);
    },
  };
}
