import { badInput, conflict, type Refusal } from "../refusal";
import { countOf } from "../words";
import { GAME_LIMITS, type Action, type Mark } from "./actions";
import { isNewWalkOn } from "./check-in";
import { checkInsOf, personOf, playersOf } from "./joined-players";
import { attendeeIn, findInSquads } from "./lineup";
import { PLAY_RULES } from "./play-types";
import type { Sheet } from "./sheet";

const teamNameOf = (sheet: Sheet, teamId: string): string =>
  teamId === sheet.homeTeamId ? sheet.homeTeamName : sheet.awayTeamName;

export const refuseTeam = (sheet: Sheet, teamId: string): Refusal | undefined =>
  teamId === sheet.homeTeamId || teamId === sheet.awayTeamId
    ? undefined
    : badInput("wrong_team", "That team is not in this game.");

export const walkOnIdTaken = (): Refusal =>
  conflict("id_taken", "That id belongs to another player. A walk-on needs a new one.");

/** A player is or was on that team's roster, or walked on for it. Someone on both teams plays for one side. */
function refusePlayer(
  sheet: Sheet,
  recordedId: string,
  teamId: string,
  as: "absent" | "present" | "playing",
) {
  const userId = personOf(sheet.aliases, recordedId);
  const entry = attendeeIn(sheet, userId);
  if (entry?.teamId === teamId) return undefined;
  if (!findInSquads(sheet, userId, teamId)) {
    const name = (entry ?? sheet.squads.find((member) => member.userId === userId))?.displayName;
    return badInput(
      "wrong_player",
      `${name ?? "That player"} is not on the roster of ${teamNameOf(sheet, teamId)}.`,
    );
  }
  if (!entry || as === "absent") return undefined;
  // A check-in can move them until a play names them.
  const hasPlayed = sheet.plays.some((play) => !play.undone && playersOf(play).includes(userId));
  if (!hasPlayed && (as === "present" || !entry.present)) return undefined;
  return conflict(
    "other_side",
    `${entry.displayName} plays for ${teamNameOf(sheet, entry.teamId)} in this game.`,
  );
}

function refuseMark(sheet: Sheet, mark: Mark): Refusal | undefined {
  const { userId, teamId, present, walkOn } = mark;
  if (walkOn && sheet.squads.some((member) => member.userId === userId)) return walkOnIdTaken();
  const isNewcomer =
    isNewWalkOn(sheet, mark) &&
    !sheet.squads.some((member) => member.userId === personOf(sheet.aliases, userId));
  return (
    refuseTeam(sheet, teamId) ??
    (isNewcomer ? undefined : refusePlayer(sheet, userId, teamId, present ? "present" : "absent"))
  );
}

export function refuseMarks(sheet: Sheet, marks: readonly Mark[]): Refusal | undefined {
  const added = marks.filter((mark) => isNewWalkOn(sheet, mark)).length;
  const walkOns = added > 0 ? sheet.attendance.flatMap(checkInsOf).filter(({ walkOn }) => walkOn).length : 0;
  if (walkOns + added > GAME_LIMITS.walkOnsPerGame)
    return conflict("too_many_walk_ons", `A game holds at most ${GAME_LIMITS.walkOnsPerGame} walk-ons.`);
  return marks.map((mark) => refuseMark(sheet, mark)).find(Boolean);
}

type Credits = Pick<Action<"play">, "type" | "teamId" | "playerIds" | "secondPlayerId">;

export function refuseCredits(sheet: Sheet, play: Credits): Refusal | undefined {
  const { label, roles } = PLAY_RULES[play.type];
  const [first, second] = playersOf(play);
  if (second && (roles.length < 2 || second !== (play.secondPlayerId ?? second)))
    return badInput("too_many_players", `${label} names at most ${countOf(roles.length, "player")}.`);
  if (first && first === second) return badInput("player_twice", "A play cannot name the same player twice.");
  const refuse = (userId?: string) =>
    userId ? refusePlayer(sheet, userId, play.teamId, "playing") : undefined;
  return refuseTeam(sheet, play.teamId) ?? refuse(first) ?? refuse(second);
}
