import {
  attendeeIn,
  naming,
  PLAY_RULES,
  playersOf,
  type Attendee,
  type Intent,
  type Play,
  type Sheet,
} from "@flag-league/domain";
import { blankIn, type Blank } from "./intents";
import { opponentOf } from "./sides";

/** A whole action in one tap. */
export type Shortcut = { player: Attendee; intent: Intent<"play" | "credit"> };

export type JerseyOffer = {
  heading: "Caught by" | "Flag pulled by" | "Thrown by";
  teamId: string;
  blank: Blank;
};

export type Offers = { passes: Shortcut[]; jerseys?: JerseyOffer; touchdown?: Shortcut };

const passerOf = (play: Play): string | undefined =>
  playersOf(play)[PLAY_RULES[play.type].roles.indexOf("passer")];

function passesOf(sheet: Sheet, plays: readonly Play[]): Shortcut[] {
  return [sheet.homeTeamId, sheet.awayTeamId].flatMap((teamId) => {
    const lastPass = plays.findLast((play) => play.teamId === teamId && passerOf(play));
    const player = lastPass && attendeeIn(sheet, passerOf(lastPass));
    if (!player?.present) return [];
    return { player, intent: { kind: "play", type: "completion", teamId, playerIds: [player.userId] } };
  });
}

/** A completion becomes the touchdown, so that its pass counts once. An interception's return is a play of its own. */
function touchdownAfter(sheet: Sheet, play: Play): Shortcut | undefined {
  const [first, second] = playersOf(play);
  const player = attendeeIn(sheet, play.type === "int" ? first : second);
  if (!player) return undefined;
  return play.type === "int"
    ? { player, intent: { kind: "play", type: "td", teamId: play.teamId, playerIds: [player.userId] } }
    : {
        player,
        intent: { kind: "credit", type: "td", playClientId: play.clientId, ...naming([second, first]) },
      };
}

function followUpsOf(sheet: Sheet, play: Play): Omit<Offers, "passes"> {
  const { type, teamId } = play;
  if ((type === "completion" || type === "td") && !playersOf(play)[1])
    return {
      jerseys: { heading: type === "td" ? "Thrown by" : "Caught by", teamId, blank: blankIn(play, 1) },
    };
  if (type !== "completion" && type !== "int") return {};
  const blank: Blank = { kind: "play", type: "flagPull" };
  return {
    jerseys: { heading: "Flag pulled by", teamId: opponentOf(sheet, teamId), blank },
    touchdown: touchdownAfter(sheet, play),
  };
}

/**
 * What is likely next. Once this user has recorded a play, only their own plays count, so that one arriving from
 * another device cannot change what is under their thumb.
 */
export function offersOf(sheet: Sheet, userId: string): Offers {
  const hasRecorded = sheet.plays.some(({ createdBy }) => createdBy === userId);
  const plays = sheet.plays.filter((play) => !play.undone && (!hasRecorded || play.createdBy === userId));
  const last = plays.at(-1);
  return { passes: passesOf(sheet, plays), ...(last && followUpsOf(sheet, last)) };
}
