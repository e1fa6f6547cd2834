import type { Endpoint } from "../api/endpoint";
import type { Topic } from "../api/topics";
import type { ChangeScope } from "./events";

export type Change = Partial<ChangeScope> & { topic: Topic };

type Read = { endpoint: Endpoint; input?: { params?: { id?: string }; query?: object }; reply?: unknown };

const ID_OF_COLLECTION: Record<string, keyof ChangeScope> = {
  leagues: "leagueId",
  seasons: "seasonId",
  "match-days": "matchDayId",
  teams: "teamId",
};

/** What a read is about: the ids in its address, and the league and season that its reply names. */
function scopeOf({ endpoint, input = {}, reply }: Read): Partial<ChangeScope> {
  const { leagueId, seasonId } = (reply ?? {}) as Partial<ChangeScope>;
  const ownId = ID_OF_COLLECTION[/^\/([\w-]+)\/:id\b/.exec(endpoint.path)?.[1] ?? ""];
  return { leagueId, seasonId, ...input.query, ...input.params, ...(ownId && { [ownId]: input.params?.id }) };
}

/** Whether a read shows the topic that changed, and is not about some other league, season, day or team. */
export function isOutdatedBy(read: Read, change: Change): boolean {
  if (!read.endpoint.topics?.includes(change.topic)) return false;
  const scope = scopeOf(read);
  return Object.values(ID_OF_COLLECTION).every((id) => !scope[id] || !change[id] || scope[id] === change[id]);
}
