import * as z from "zod";
import { gender } from "../account/api";
import { personName } from "../account/names";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, done, id, idParams, optionalNumber } from "../api/fields";
import { LIMITS } from "../limits";
import { HIGHEST_JERSEY } from "./jerseys";

export const listedPlayer = z.object({
  displayName: personName("a name"),
  gender,
  jersey: optionalNumber("A jersey", 0, HIGHEST_JERSEY),
});

const nameAndCategory = listedPlayer.omit({ jersey: true });
const added = z.object({ userId: z.string(), displayName: z.string(), jersey: z.number() });
const JOIN_TOPICS = ["roster", "results", "awards"] as const;

export const playerEndpoints = {
  listPlayers: {
    method: "POST",
    path: "/teams/:id/players",
    summary: "Put players who have no account on the roster, all or none",
    topics: ["roster"],
    params: idParams,
    body: z.object({
      players: z
        .array(listedPlayer.extend({ id: clientMadeId }))
        .min(1, "Enter at least one player.")
        .max(LIMITS.rosterSize, `A roster holds at most ${LIMITS.rosterSize} players.`),
    }),
    reply: z.object({ players: z.array(added) }),
  },
  editListedPlayer: {
    method: "PATCH",
    path: "/players/:id",
    summary: "Change a listed player's name, category or jersey",
    topics: JOIN_TOPICS,
    params: idParams,
    body: listedPlayer.partial(),
    reply: done,
  },
  eraseListedPlayer: {
    method: "DELETE",
    path: "/players/:id",
    summary: "Erase a listed player's name and take them off the roster; their stats stay",
    topics: [...JOIN_TOPICS, "feed"],
    params: idParams,
    reply: done,
  },
  restoreListedPlayer: {
    method: "POST",
    path: "/players/:id/restore",
    summary: "Put a former listed player back on the roster",
    topics: ["roster"],
    params: idParams,
    reply: done,
  },
  joinPlayers: {
    method: "PUT",
    path: "/players/:id/same-as",
    summary:
      "Say that a walk-on or a listed player is another player of the team, who gets all that was theirs",
    topics: JOIN_TOPICS,
    params: idParams,
    body: z.object({ userId: id }),
    reply: done,
  },
  partPlayers: {
    method: "DELETE",
    path: "/players/:id/same-as",
    summary: "Undo a join, so that each has their own again",
    topics: JOIN_TOPICS,
    params: idParams,
    reply: done,
  },
  listWalkOn: {
    method: "POST",
    path: "/players/:id/name",
    summary: "Join a walk-on to a new listed player, who is a former one if the roster is full",
    topics: JOIN_TOPICS,
    params: idParams,
    body: nameAndCategory.extend({ id: clientMadeId }),
    reply: added.pick({ userId: true }),
  },
} satisfies EndpointTable;
