import {
  ACTION_KINDS,
  actionEndpoints,
  endpoints,
  forbidden,
  mayRecord,
  playIn,
  stampOf,
  type Action,
  type Actor,
  type Batch,
} from "@flag-league/domain";
import { requireSeasonReader } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { clientIdsSentBy, historyOf } from "../game/history";
import { loadSheet, loadSheets, loadStamps } from "../game/load-sheet";
import { gameSummaryOf } from "../game/summaries";
import { gamesAssignedTo, latestPlayedAmong, nextAmong } from "./assignments";
import { createRecentSheets } from "./recent-sheets";
import { recordActions } from "./record-action";

export function recordingRoutes({ route, store }: Router): void {
  route(endpoints.game, async ({ actor, params }) => {
    const sheet = await store.snapshot((db) => loadSheet(db, params.id));
    requireSeasonReader(actor, sheet);
    return sheet;
  });

  route(endpoints.gameHistory, async ({ actor, params }) => {
    if (!mayRecord(await gameSummaryOf(store.db, params.id), actor))
      throw forbidden("Only this game's referee and the league's admins can see its history.");
    return { actions: await historyOf(store.db, params.id) };
  });

  route(endpoints.gameReceipts, ({ actor, params, query }) =>
    store.snapshot(async (db) => {
      const sheet = await loadSheet(db, params.id);
      requireSeasonReader(actor, sheet);
      if (stampOf(sheet) === query.unless) return {};
      return { changed: { sheet, clientIds: await clientIdsSentBy(db, sheet.id, actor.userId) } };
    }),
  );

  route(endpoints.assignedGames, ({ actor, query }) =>
    store.snapshot(async (db) => {
      const games = await gamesAssignedTo(db, actor);
      return {
        games,
        sheets: query.sheets === "none" ? [] : await loadSheets(db, nextAmong(games, store.now())),
      };
    }),
  );

  route(endpoints.assignedStamps, ({ actor }) =>
    store.snapshot(async (db) => {
      const games = await gamesAssignedTo(db, actor);
      return {
        toStore: await loadStamps(db, nextAmong(games, store.now())),
        played: latestPlayedAmong(games),
      };
    }),
  );

  route(endpoints.assignedSheets, ({ actor, query }) =>
    store.snapshot(async (db) => {
      const ids = query.ids.split(",");
      const games = (await gamesAssignedTo(db, actor)).filter(({ id }) => ids.includes(id));
      return { sheets: await loadSheets(db, nextAmong(games, store.now())) };
    }),
  );

  const recent = createRecentSheets();
  async function record(actor: Actor, gameId: string, batch: Batch) {
    const { result, joins } = await store.write((tx) => recordActions(tx, { gameId, batch, actor }, recent));
    recent.keep(result.sheet, joins);
    return result;
  }

  route(endpoints.gameActions, async ({ actor, params, body }) => {
    const { accepted, version, lastChangeId, refusal } = await record(actor, params.id, body);
    return {
      accepted,
      version,
      lastChangeId,
      refusal: refusal && { status: refusal.status, ...refusal.toBody() },
    };
  });

  for (const kind of ACTION_KINDS) {
    route(actionEndpoints[kind], async ({ actor, params, body: { version: seen, after, ...fields } }) => {
      const actions = [{ kind, ...fields } as Action];
      const { sheet, version, lastChangeId } = await record(actor, params.id, {
        version: seen,
        after,
        actions,
      });
      return { version, lastChangeId, play: playIn(sheet, fields.clientId) };
    });
  }
}
