import { marksFor, pick, type PlayType, type Random, type Sheet } from "@flag-league/domain";
import type { Tap } from "@/queue/taps";

/** Few, so that two devices often record plays that pair. */
const TYPES: PlayType[] = ["td", "td", "xp2", "completion"];

/** What someone with this sheet on their screen might do next. Several taps are one step, as on the recorder. */
export function likelyTaps(random: Random, sheet: Sheet, newId: () => string): Tap[] {
  const player = pick(random, sheet.attendance);
  const { userId, teamId } = random() < 0.8 ? player : pick(random, sheet.squads);
  const roll = random();
  if (sheet.state === "submitted") return [{ kind: "recall" }];
  if (sheet.state === "scheduled" && roll < 0.6) return [{ kind: "start" }];
  if (roll > 0.99) return [{ kind: "no-show", teamIds: [teamId] }];
  if (roll > 0.96)
    return [
      { kind: "attendance", marks: marksFor(player, { present: true, jersey: pick(random, [7, 44]) }) },
    ];
  if (roll > 0.84 || sheet.state === "scheduled")
    return [
      {
        kind: "attendance",
        marks: [
          ...marksFor(player, { present: random() < 0.6 }),
          ...(userId === player.userId ? [] : [{ userId, teamId, present: true }]),
        ],
      },
    ];
  if (roll > 0.8) return [{ kind: "submit", note: "Played in the rain" }];

  const play = {
    kind: "play",
    type: pick(random, TYPES),
    teamId,
    playerIds: random() < 0.8 ? [userId] : [],
  } as const;
  if (roll > 0.74) {
    const walkOn = { userId: newId(), teamId, present: true, jersey: pick(random, [23, 24]), walkOn: true };
    return [
      { kind: "attendance", marks: [walkOn] },
      { ...play, playerIds: [walkOn.userId] },
    ];
  }
  const playerIds = [...play.playerIds];
  if (roll < 0.42 || sheet.plays.length === 0) return [{ ...play, playerIds }];
  const { clientId } = pick(random, sheet.plays.slice(-3));
  if (roll < 0.5) return [{ ...play, playerIds, before: clientId }];
  if (roll < 0.6) return [{ kind: "undo", playClientId: clientId }];
  return [{ ...play, playerIds, kind: "credit", playClientId: clientId }];
}
