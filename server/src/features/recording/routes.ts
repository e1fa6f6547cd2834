import { actionEndpoints, endpoints, mayRecord, type ActionKind, type Actor } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { requireSeasonReader } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { DAY_MS, shifted } from "../../platform/time";
import { loadSheet } from "../game/load-sheet";
import { createRecentSheets } from "./recent-sheets";
import { recordAction, type SentAction } from "./record-action";
import { selectGames } from "../game/summaries";

/** A phone's store is small, so it keeps the sheets of this many next games. */
const SHEETS_KEPT_OFFLINE = 30;

async function assignmentsOf(db: Db, actor: Actor, now: string) {
  const assigned = await selectGames(db)
    .where("refereeId", "=", actor.userId)
    .where("seasons.status", "<>", "closed")
    .execute();
  const games = assigned.filter((game) => mayRecord(game, actor));
  const yesterday = shifted(now, -DAY_MS);
  const next = [
    ...games.filter(({ state }) => state === "live"),
    ...games.filter(({ state, startsAt }) => state === "scheduled" && startsAt >= yesterday),
    ...games.filter(({ state, startsAt }) => state === "scheduled" && startsAt < yesterday).reverse(),
  ];
  const sheets = [];
  for (const { id } of next.slice(0, SHEETS_KEPT_OFFLINE)) sheets.push(await loadSheet(db, id));
  return { games, sheets };
}

export function recordingRoutes({ route, store }: Router): void {
  route(endpoints.game, async ({ actor, params }) => {
    const sheet = await store.snapshot((db) => loadSheet(db, params.id));
    requireSeasonReader(actor, sheet);
    return sheet;
  });

  route(endpoints.assignedGames, ({ actor }) =>
    store.snapshot((db) => assignmentsOf(db, actor, store.now())),
  );

  const recent = createRecentSheets(store);
  for (const kind of Object.keys(actionEndpoints) as ActionKind[]) {
    route(actionEndpoints[kind], async ({ actor, params, body }) => {
      const action = { kind, ...body } as SentAction;
      const { sheet, version } = await store.write((tx) =>
        recordAction(tx, { gameId: params.id, action, actor }, recent),
      );
      recent.keep(sheet);
      return { version, play: sheet.plays.findLast(({ clientId }) => clientId === body.clientId) };
    });
  }
}
