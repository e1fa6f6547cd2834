import {
  afterActions,
  checkInListOf,
  marksFor,
  pick,
  PLAY_RULES,
  PLAY_TYPES,
  playersOf,
  refuseAction,
  seededRandom,
  sumOf,
} from "@flag-league/domain";
import { ADMIN, KICKOFF, madeUpGame, REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { blankIn, filling, retyping, ruledOutOf } from "./intents";
import { offersOf } from "./offers";
import { marksForAllPresent, marksToWear, presentFor, wearerOf } from "./shirts";
import { opponentOf, toldApart } from "./sides";

const TEAMS = ["hawks", "owls"];

function after(sheet, intent, actor = REFEREE) {
  const at = new Date(Date.parse(KICKOFF) + 1000 * sheet.version).toISOString();
  const action = { ...intent, clientId: `tap-${sheet.version}`, at };
  const refusal = refuseAction(sheet, action, actor);
  if (refusal) throw new Error(`${refusal.message} ${JSON.stringify(intent)}`);
  return afterActions(sheet, [action], actor.userId);
}

const marking = (marks) => ({ kind: "attendance", marks });
const everyone = madeUpGame().attendance.flatMap((player) => marksFor(player, { present: true }));
const LIVE = after(after(madeUpGame(), marking(everyone)), { kind: "start" });

const play = (type, ...playerIds) => ({ kind: "play", type, teamId: playerIds[0].split("-")[0], playerIds });
const gameOf = (...intents) => intents.reduce((sheet, intent) => after(sheet, intent), LIVE);
const offersOn = (sheet) => offersOf(sheet, REFEREE.userId);
const total = (sheet, stat) => sumOf(sheet.stats, (line) => line[stat]);

test.each([
  ["nothing", [], [[], undefined, undefined]],
  ["a completion", [play("completion", "hawks-7")], [["hawks-7"], "Caught by hawks", undefined]],
  [
    "its receiver",
    [play("completion", "hawks-7", "hawks-0")],
    [["hawks-7"], "Flag pulled by owls", "hawks-0"],
  ],
  ["an interception", [play("int", "owls-8")], [[], "Flag pulled by hawks", "owls-8"]],
  ["a touchdown with no passer", [play("td", "owls-8")], [[], "Thrown by owls", undefined]],
  [
    "a thrown touchdown by a new passer",
    [play("completion", "owls-0"), play("completion", "hawks-7"), play("td", "hawks-7", "hawks-8")],
    [["hawks-8", "owls-0"], undefined, undefined],
  ],
])("the offers after %s", (_, intents, expected) => {
  const { passes, jerseys, touchdown } = offersOn(gameOf(...intents));
  expect([
    passes.map(({ player }) => player.userId),
    jerseys && `${jerseys.heading} ${jerseys.teamId}`,
    touchdown?.player.userId,
  ]).toEqual(expected);
});

/** One tap of any kind that the recorder has: a button, an offer or a correction. */
function anyTap(random, sheet) {
  const { passes, jerseys, touchdown } = offersOn(sheet);
  const fill = (blank, teamId) => {
    const userIds = presentFor(sheet, teamId).map(({ userId }) => userId);
    const userId = pick(random, ["", ...userIds.filter((id) => id !== ruledOutOf(sheet, blank))]);
    return filling(sheet, blank, teamId, userId || undefined);
  };
  const old = sheet.plays.filter(({ undone }) => !undone).at(-1 - Math.floor(random() * 3));
  const type = pick(random, PLAY_TYPES);
  const corrections = old && [
    retyping(old, type),
    fill(blankIn(old, Math.floor(random() * PLAY_RULES[old.type].roles.length)), old.teamId),
    fill(blankIn(old, 0, opponentOf(sheet, old.teamId)), opponentOf(sheet, old.teamId)),
    fill({ kind: "play", type, before: old.clientId }, pick(random, TEAMS)),
    { kind: "undo", playClientId: old.clientId },
  ];
  const taps = [
    fill({ kind: "play", type }, pick(random, TEAMS)),
    jerseys && fill(jerseys.blank, jerseys.teamId),
    corrections && pick(random, corrections),
    touchdown?.intent,
    ...passes.map(({ intent }) => intent),
  ];
  return pick(random, taps.filter(Boolean));
}

test("in any game, no tap is refused, and the offers follow an undo and ignore another device", () => {
  let touchdowns = 0;
  for (let seed = 1; seed <= 25; seed += 1) {
    const random = seededRandom(seed);
    let sheet = gameOf(play("sack", "owls-0"));
    for (let step = 0; step < 40; step += 1) {
      const offers = offersOn(sheet);
      const stray = play(pick(random, PLAY_TYPES), "owls-7");
      const undone = after(after(sheet, stray), { kind: "undo", playClientId: `tap-${sheet.version}` });
      expect([offersOn(undone), offersOn(after(sheet, stray, ADMIN))]).toEqual([offers, offers]);

      const last = sheet.plays.findLast((each) => !each.undone);
      if (offers.touchdown && last.playerIds.length > 0) {
        const scored = after(sheet, offers.touchdown.intent);
        const gains = ["td", "completions", "catches", "int"].map(
          (stat) => total(scored, stat) - total(sheet, stat),
        );
        const points = scored.homeScore + scored.awayScore - sheet.homeScore - sheet.awayScore;
        expect([points, ...gains]).toEqual([6, 1, 0, 0, 0]);
        touchdowns += 1;
      }
      sheet = after(sheet, anyTap(random, sheet));
    }
  }
  expect(touchdowns).toBeGreaterThan(30);
});

test.each([
  [
    "no scorer keeps the passer",
    (sheet, td) => filling(sheet, blankIn(td, 0), "hawks"),
    [undefined, "hawks-8"],
  ],
  [
    "the passer as scorer swaps them",
    (sheet, td) => filling(sheet, blankIn(td, 0), "hawks", "hawks-8"),
    ["hawks-8", "hawks-7"],
  ],
  [
    "the other team keeps nobody",
    (sheet, td) => filling(sheet, blankIn(td, 0, "owls"), "owls", "owls-0"),
    ["owls-0", undefined],
  ],
  ["a completion keeps the passer passing", (_, td) => retyping(td, "completion"), ["hawks-8", "hawks-7"]],
  ["an extra point keeps the scorer", (_, td) => retyping(td, "xp2"), ["hawks-7", undefined]],
])("changing a touchdown: %s", (_, change, players) => {
  const sheet = gameOf(play("td", "hawks-7", "hawks-8"));
  expect(playersOf(after(sheet, change(sheet, sheet.plays[0])).plays[0])).toEqual(players);
});

test("no run of check-ins, walk-ons and swaps puts one number on two of a side's players", () => {
  for (let seed = 1; seed <= 50; seed += 1) {
    const random = seededRandom(seed);
    let sheet = madeUpGame();
    for (let step = 0; step < 20; step += 1) {
      const list = checkInListOf(sheet, "hawks", KICKOFF);
      const [player, jersey] = [pick(random, list), pick(random, [0, 7, 8, 23])];
      const walkOn = { userId: `walk-on-${step}`, teamId: "hawks", jersey, present: true, walkOn: true };
      const marks = pick(random, [
        marksToWear(sheet, player, jersey) ?? [],
        marksFor(player, { present: false }),
        marksForAllPresent(sheet, list),
        wearerOf(sheet, "hawks", jersey) ? [] : [walkOn],
      ]);
      sheet = after(sheet, marking(marks));
      const worn = presentFor(sheet, "hawks").map((each) => each.jersey);
      expect(worn).toEqual([...new Set(worn)]);
    }
  }
});

test.each([
  ["Hawks", "Hawkeyes", "Hawks", "Hawkeyes"],
  ["The Riverside Thunder Hawks", "The Owls", "The Riverside Thunder Hawks", "The Owls"],
  ["Riverside Thunder Hawks", "Riverside Thunder Herons", "…Hawks", "…Herons"],
  ["Riverside Thunder", "Riverside Thunder II", "…Thunder", "…Thunder II"],
  ["Flagfootballverein1", "Flagfootballverein2", "…rein1", "…rein2"],
])("%s and %s stay distinct", (home, away, ...shown) => {
  expect([toldApart(home, away), toldApart(away, home)]).toEqual(shown);
});
