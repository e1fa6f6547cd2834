import { API_BASE_PATH, endpoints, Refusal } from "@flag-league/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { createTurns, type Turns } from "../turns";

const REFEREE_CALLS_AT_ONCE = 32;
/** Room for 4,000 ordinary requests in a line, or 128 of the largest. */
const LINE_BYTES = 32 * 1024 * 1024;
const LEAST_REQUEST_BYTES = LINE_BYTES / 4000;

const isRefereeCall = (line: string): boolean =>
  line.startsWith(`POST ${API_BASE_PATH}/games/`) || line.endsWith(endpoints.refresh.path);

export const serverBusy = (): Refusal =>
  new Refusal(429, "server_busy", "The server is very busy. Try again in a moment.");

/** Each route is a line. What a referee needs in order to record has turns of its own, which no other burst can use. */
export function requestTurns(app: FastifyInstance, sharedTurns: Turns) {
  const refereeTurns = createTurns(REFEREE_CALLS_AT_ONCE);
  // Node accepts one connection in each pass of its event loop, so work in between would keep the last one waiting.
  app.server.on("connection", sharedTurns.giveWay);

  return <Result>(request: FastifyRequest, job: () => Promise<Result>): Promise<Result> => {
    const line = `${request.method} ${request.routeOptions.url}`;
    const turns = isRefereeCall(line) ? refereeTurns : sharedTurns;
    const isFull = turns.waitingIn(line) * Math.max(request.bodyBytes, LEAST_REQUEST_BYTES) >= LINE_BYTES;
    return isFull ? Promise.reject(serverBusy()) : turns.take(line, job);
  };
}
