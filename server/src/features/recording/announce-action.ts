import {
  attendeeIn,
  fixtureTitle,
  scoreLine,
  sidesOf,
  withTotals,
  type BatchStep,
  type Sheet,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { teamChanged } from "../../platform/live/publish";
import { notify, postToFeed } from "../feed/news";
import { announce, newsOfCancellation, newsOfGame } from "../game/game-news";
import { adminsOf } from "../league/members";
import { coachesOf } from "../roster/teams";

/** Tells the league of the actions that settle a game or unsettle it. */
export async function announceStep(tx: Tx, { action, after: game }: BatchStep): Promise<void> {
  switch (action.kind) {
    case "confirm":
      return announce(tx, newsOfGame(game, "result", `Final: ${scoreLine(withTotals(game))}`), [game]);
    case "forfeit": {
      const winner = sidesOf(game).find(({ teamId }) => teamId === action.winnerTeamId)?.name;
      return announce(tx, newsOfGame(game, "result", `${fixtureTitle(game)}: ${winner} won by forfeit.`), [
        game,
      ]);
    }
    case "cancel":
      return announce(tx, newsOfCancellation(game), [game]);
    case "reopen":
    case "reset": {
      const text = `${fixtureTitle(game)} was ${action.kind === "reset" ? "reset to 0–0" : "reopened"}: ${action.reason}`;
      if (game.state === "live") return postToFeed(tx, newsOfGame(game, "result", text));
      return announce(tx, newsOfGame(game, "scheduleChange", text), [game]);
    }
    default:
  }
}

const FOR_ADMINS = {
  submitted: (game: Sheet) => `${scoreLine(game)} was submitted, and waits to be confirmed.`,
  noShow(game: Sheet) {
    const missing = sidesOf(game).filter(({ teamId }) => game.noShowTeamIds.includes(teamId));
    return `${missing.map(({ name }) => name).join(" and ")} did not come to ${fixtureTitle(game)}.`;
  },
};

export async function tellAdmins(
  tx: Tx,
  game: Sheet,
  what: keyof typeof FOR_ADMINS,
  senderId: string,
): Promise<void> {
  const adminIds = (await adminsOf(tx.db, game.leagueId)).map(({ userId }) => userId);
  await notify(
    tx,
    adminIds.filter((userId) => userId !== senderId),
    newsOfGame(game, "sheet", FOR_ADMINS[what](game)),
  );
}

export async function askWhoWalkedOn(tx: Tx, before: Sheet, game: Sheet): Promise<void> {
  for (const { userId, teamId, jersey, walkOn, present } of game.attendance) {
    if (!walkOn || !present || attendeeIn(before, userId)) continue;
    const news = newsOfGame(game, "rosterRequest", `Who was #${jersey} in ${fixtureTitle(game)}?`);
    const coachIds = (await coachesOf(tx.db, teamId)).map((coach) => coach.userId);
    await notify(tx, coachIds, { ...news, refKind: "team", refId: teamId });
    teamChanged(tx, teamId, "roster");
  }
}
