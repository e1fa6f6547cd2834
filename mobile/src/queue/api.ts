import { endpoints, type Endpoint, type InputOf, type ReplyOf } from "@flag-league/domain";
import type { RecorderApi } from "./delivery";

type Call = <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<ReplyOf<E>>;

export const recorderApiOver = (call: Call): RecorderApi => ({
  send: (id, batch) =>
    call(endpoints.gameActions, { params: { id }, body: { ...batch, actions: [...batch.actions] } }),
  load: async (id, unless) =>
    (await call(endpoints.gameReceipts, { params: { id }, query: { unless } })).changed,
  assignedSheets: async (gameIds) =>
    (await call(endpoints.assignedSheets, { query: { ids: gameIds.join() } })).sheets,
});
