import { fixtureTitle, scoreLine, sidesOf, type Action, type Sheet } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { postToFeed } from "../feed/news";
import { announce, newsOfGame } from "../game/game-news";

/** Tells the league of the actions that settle a game or unsettle it. */
export async function announceAction(tx: Tx, game: Sheet, action: Action): Promise<void> {
  switch (action.kind) {
    case "confirm":
      return announce(tx, newsOfGame(game, "result", `Final: ${scoreLine(game)}`), [game]);
    case "forfeit": {
      const winner = sidesOf(game).find(({ teamId }) => teamId === action.winnerTeamId)?.name;
      return announce(tx, newsOfGame(game, "result", `${fixtureTitle(game)}: ${winner} won by forfeit.`), [
        game,
      ]);
    }
    case "cancel":
      return announce(tx, newsOfGame(game, "scheduleChange", `${fixtureTitle(game)} was cancelled.`), [game]);
    case "reopen": {
      const text = `${fixtureTitle(game)} was reopened: ${action.reason}`;
      if (game.state === "live") return postToFeed(tx, newsOfGame(game, "result", text));
      return announce(tx, { ...newsOfGame(game, "scheduleChange", text), kickoff: game.startsAt }, [game]);
    }
    default:
  }
}
