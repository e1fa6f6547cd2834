import {
  checkInsOf,
  PLAY_RULES,
  playIn,
  recordedPlayersOf,
  refuseAction,
  sumOf,
  type Action,
  type Actor,
  type Play,
  type Sheet,
} from "@flag-league/domain";
import type { Recording } from "@/queue/recording";
import type { Review } from "@/queue/review";
import type { StoredGame } from "@/queue/stored-game";
import type { AcceptedAction, StandInGames } from "../stand-in-games";

type Tapped = {
  userId: string;
  action: Action;
  /** The sheets that its user has seen it beside, starting with the one that it was tapped on. */
  seenBeside: Sheet[];
  /** A request that was already on its way may still deliver one that was given up while held, or reset. */
  fate?: "discardedInReview" | "givenUp" | "reset";
};

export function insist(holds: boolean, problem: string): void {
  if (!holds) throw new Error(problem);
}

const playIdIn = (action: Action) => ("playClientId" in action ? action.playClientId : action.clientId);
const contentOf = (play: Play) =>
  [play.clientId, play.undone || [play.type, play.teamId, recordedPlayersOf(play)]].join();
const standingIn = ({ plays }: Sheet) =>
  plays.filter(({ undone }) => !undone).map(({ clientId }) => clientId);
const areSame = (a: readonly string[], b: readonly string[]) => [...a].sort().join() === [...b].sort().join();

/** What the users tapped, saw and discarded, kept apart from the queue, and the promises checked against it. */
export function createLedger(games: StandInGames, gameId: string) {
  const taps = new Map<string, Tapped>();
  const counts = { taps: 0, reviews: 0, restores: 0, deliveredAgain: 0 };
  const delivered = new Set<Tapped>();
  const refusedIds = new Set<string | undefined>();
  let hasSentDiscarded = false;
  const versions = new Map<object, number>();
  const tapsOf = (userId: string) => [...taps.values()].filter((tap) => tap.userId === userId);
  const tapsAmong = (actions: readonly Action[]) =>
    actions.flatMap(({ clientId }) => taps.get(clientId) ?? []);

  function noteDiscarded(actions: readonly Action[], fate: Tapped["fate"] = "givenUp"): void {
    for (const tap of tapsAmong(actions)) tap.fate = fate;
  }

  function checkSeen({ userId, seenBeside }: Tapped, before: Sheet, earlier: AcceptedAction[]): void {
    insist(
      seenBeside.some(({ resets }) => resets >= before.resets),
      "an action crossed a reset that its user never saw",
    );
    for (const play of before.plays) {
      const seen = seenBeside.flatMap((sheet) => playIn(sheet, play.clientId) ?? []);
      if (seen.includes(play) || (play.undone && seen.length < seenBeside.length)) continue;
      const asLeftByUser = earlier.flatMap((entry, place) =>
        entry.userId === userId && playIdIn(entry.action) === play.clientId
          ? (playIn(earlier[place + 1]?.before ?? before, play.clientId) ?? [])
          : [],
      );
      const isAsSeen = [...seen, ...asLeftByUser].some((each) => contentOf(each) === contentOf(play));
      insist(isAsSeen, "an action was merged with changes that its user never saw");
    }
  }

  /** The server's own sheet, worked out again from its history. */
  function checkServer(): void {
    const sheet = games.stored(gameId);
    const history = games.accepted.map(({ action }) => action);
    const types = new Map<string, Play["type"]>();
    const marks = new Map<string, { at: string; present: boolean }>();
    for (const action of history.slice(history.findLastIndex(({ kind }) => kind === "reset") + 1)) {
      if (action.kind === "play") types.set(action.clientId, action.type);
      if (action.kind === "undo") types.delete(action.playClientId);
      if (action.kind === "credit" && action.type && types.has(action.playClientId))
        types.set(action.playClientId, action.type);
      for (const { userId, present } of action.kind === "attendance" ? action.marks : [])
        if (action.at >= (marks.get(userId)?.at ?? "")) marks.set(userId, { at: action.at, present });
    }
    const points = sumOf([...types.values()], (type) => PLAY_RULES[type].points);
    insist(sheet.homeScore + sheet.awayScore === points, "the score is not the sum of the plays");
    const record = sheet.attendance.flatMap(checkInsOf).find(({ userId }) => userId === "hawks-7");
    insist(
      record?.present === (marks.get("hawks-7")?.present ?? false),
      "an earlier check-in won over a later one",
    );
  }

  return {
    counts,
    refusedIds,
    noteDiscarded,
    checkServer,

    noteTap(userId: string, action: Action, stored: Sheet): void {
      taps.set(action.clientId, { userId, action, seenBeside: [stored] });
      counts.taps += 1;
    },

    /** A review has been accepted. The phone must now show exactly what its choices said. */
    noteReview(
      userId: string,
      { game, latest, items, wasReset }: Review,
      { sheet, pending }: Recording,
    ): void {
      counts.reviews += 1;
      const expected = new Set(standingIn(latest));
      const dropped = new Set(game.pending.map(playIdIn));
      for (const { clientId } of [...latest.plays, ...game.pending]) dropped.delete(clientId);
      let keepsAny = false;
      for (const { mine, theirs, choice, options } of items) {
        insist(options.length === 0 || choice !== undefined, "a review was settled with a choice left open");
        if (!mine) continue;
        if (choice === "mine" && theirs) expected.delete(theirs.clientId);
        if (choice === "keep" || choice === "both" || choice === "mine") {
          expected[mine.undone ? "delete" : "add"](mine.clientId);
          keepsAny = true;
        } else dropped.add(mine.clientId);
      }
      insist(areSame(standingIn(sheet), [...expected]), "a review left other plays than its choices said");
      insist(
        !pending.some((action) => dropped.has(playIdIn(action))),
        "a discarded play's correction is still queued",
      );
      const isDiscarded = (action: Action) => (wasReset && !keepsAny) || dropped.has(playIdIn(action));
      // If a restore has undone the reviewed sheet, another tab's request with these may be on its way, and fit.
      const timeline = [...games.accepted.map(({ before }) => before), games.stored(gameId)];
      const isUndone =
        counts.restores > 0 && !timeline.some(({ lastChangeId }) => lastChangeId === latest.lastChangeId);
      noteDiscarded(game.pending.filter(isDiscarded), isUndone ? "givenUp" : "discardedInReview");
      for (const tap of tapsOf(userId)) tap.seenBeside.push(latest);
    },

    noteSending(actions: readonly Action[]): void {
      hasSentDiscarded ||= tapsAmong(actions).some(({ fate }) => fate && fate !== "reset");
    },

    /** Checks the actions that the server has accepted since it had `known` of them. */
    checkAccepted(known: number): void {
      games.accepted.slice(known).forEach(({ action, before }, place) => {
        const earlier = games.accepted.slice(0, known + place);
        if (action.kind === "reset")
          noteDiscarded(
            earlier.map((entry) => entry.action),
            "reset",
          );
        const tap = taps.get(action.clientId);
        if (!tap) return;
        const isAgain = delivered.has(tap);
        if (isAgain) counts.deliveredAgain += 1;
        delivered.add(tap);
        insist(tap.fate !== "discardedInReview", "a play discarded in a review reached the server");
        // A fixture's teams can change after a check-in or a no-show report, so a restore can bring those back to it.
        const outlastsTeams = action.kind === "attendance" || (action.kind === "no-show" && isAgain);
        const isForThisFixture = outlastsTeams || before.awayTeamId === tap.seenBeside[0]?.awayTeamId;
        insist(isForThisFixture, "an action landed in a fixture of other teams");
        checkSeen(tap, before, earlier);
      });
    },

    noteSeen(userId: string, { sheet, pending }: StoredGame): void {
      for (const { action, seenBeside } of tapsOf(userId)) {
        const isNew = seenBeside.at(-1)?.plays !== sheet.plays;
        if (isNew && !pending.some(({ clientId }) => clientId === action.clientId)) seenBeside.push(sheet);
      }
    },

    checkScreen(
      tab: { phone: { actor: Actor } },
      { sheet: stored, hold, latest }: StoredGame,
      { sheet, pending }: Recording,
    ): void {
      const { actor } = tab.phone;
      insist(
        counts.restores > 0 || stored.version >= (versions.get(tab) ?? 0),
        "the stored sheet went back a version",
      );
      versions.set(tab, stored.version);
      const [first] = pending;
      const wasRefused = first && (refusedIds.has(first.clientId) || refuseAction(stored, first, actor));
      insist(!hold || Boolean(latest ?? wasRefused), "a queue is held at an action that nothing refused");

      const shown = new Set(sheet.plays.map(({ clientId }) => clientId));
      const unsent = new Set(pending.map(({ clientId }) => clientId));
      insist(shown.size === sheet.plays.length, "the screen counts a play twice");
      for (const tap of tapsOf(actor.userId)) {
        const { action, fate } = tap;
        insist(
          Boolean(fate) || unsent.has(action.clientId) || delivered.has(tap),
          "an action is called sent, and never was",
        );
        insist(
          action.kind !== "play" || fate !== undefined || shown.has(action.clientId),
          "the screen lost a play",
        );
      }
    },

    checkEnd(userId: string, { sheet, pending }: Recording): void {
      const server = games.stored(gameId);
      insist(pending.length === 0, "the queue never emptied");
      insist(!hasSentDiscarded, "an action was sent after it had been discarded");
      const owed = tapsOf(userId).filter(({ fate }) => !fate);
      const inOrderOf = (ids: string[]) =>
        ids.flatMap((id) => owed.find(({ action }) => action.clientId === id) ?? []);
      const arrived = inOrderOf(games.accepted.map(({ action }) => action.clientId));
      insist(
        arrived.length === owed.length && arrived.every((tap, place) => tap === owed[place]),
        "an action was lost, doubled or reordered",
      );

      const inTurn = inOrderOf(server.plays.map(({ clientId }) => clientId)).filter(
        ({ action }) => !("before" in action),
      );
      insist(
        inTurn.every((tap, place) => owed.indexOf(tap) >= owed.indexOf(inTurn[place - 1] ?? tap)),
        "the log is not in the order of the taps",
      );
      const summaryOf = (each: Sheet) => [
        each.lastChangeId,
        each.rosterStamp,
        each.state,
        ...each.plays.map(contentOf),
      ];
      insist(areSame(summaryOf(sheet), summaryOf(server)), "the phone's sheet is not the server's");
    },
  };
}
