import { API_BASE_PATH, pathOf } from "@flag-league/domain";
import { ACCOUNTS } from "./accounts";
import { AWARDS } from "./awards";
import { GAMES } from "./games";
import { LEAGUE_ENTRIES } from "./leagues";
import { SCHEDULE } from "./schedule";
import { TEAM_ENTRIES } from "./teams";

/** Who may make each call. The inputs are valid, and change nothing that a later entry depends on. */
export const ENTRIES = [...ACCOUNTS, ...TEAM_ENTRIES, ...SCHEDULE, ...GAMES, ...AWARDS, ...LEAGUE_ENTRIES];

export async function callAs(server, user, endpoint, input) {
  const headers = {
    "content-type": "application/json",
    ...(user && { authorization: `Bearer ${await user.refresh()}` }),
  };
  const request = { method: endpoint.method, headers, body: input.body && JSON.stringify(input.body) };
  const reply = await fetch(server.origin + API_BASE_PATH + pathOf(endpoint, input), request);
  const isStream = reply.headers.get("content-type") === "text/event-stream";
  return { status: reply.status, text: isStream ? ((await reply.body.cancel()) ?? "") : await reply.text() };
}
