import { actionEndpoints, endpoints } from "@flag-league/domain";
import { request } from "@/api";
import type { RecorderApi } from "./send-next";

export const recorderApiFor = (userId: string): RecorderApi => ({
  send: (id, { kind, ...fields }, version) =>
    request(actionEndpoints[kind], { params: { id }, body: { ...fields, version } } as never, userId),
  load: (id) => request(endpoints.game, { params: { id } }, userId),
});
