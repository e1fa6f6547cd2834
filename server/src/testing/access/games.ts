import { endpoints } from "@flag-league/domain";
import { action, ADMIN, MEMBERS, nothing, RECORDERS, SIGNED_IN, world } from "./cast";

export const GAMES = [
  [endpoints.assignedGames, SIGNED_IN, nothing],
  [endpoints.assignedStamps, SIGNED_IN, nothing],
  [endpoints.assignedSheets, SIGNED_IN, () => ({ query: { ids: world.game.id } })],
  [endpoints.game, MEMBERS, () => ({ params: { id: world.game.id } })],
  [endpoints.attendance, RECORDERS, action({ marks: [] })],
  [endpoints.gameReceipts, MEMBERS, () => ({ params: { id: world.game.id } })],
  [endpoints.gameHistory, RECORDERS, () => ({ params: { id: world.game.id } })],
  [
    endpoints.gameActions,
    RECORDERS,
    action({ actions: [{ kind: "start", clientId: "walk", at: "2027-01-01T00:00:00Z" }] }),
  ],
  [endpoints["no-show"], RECORDERS, action({ teamIds: ["any"] })],
  [endpoints.recall, RECORDERS, action()],
  [endpoints.reset, ADMIN, action({ reason: "Any" })],
  [endpoints.start, RECORDERS, action()],
  [endpoints.play, RECORDERS, action({ type: "td", teamId: "any" })],
  [endpoints.credit, RECORDERS, action({ playClientId: "any", playerIds: [] })],
  [endpoints.undo, RECORDERS, action({ playClientId: "any" })],
  [endpoints.submit, RECORDERS, action()],
  [endpoints.confirm, ADMIN, action()],
  [endpoints.forfeit, ADMIN, action({ winnerTeamId: "any" })],
  [endpoints.cancel, ADMIN, action()],
  [endpoints.reopen, ADMIN, action({ reason: "Any" })],
];
