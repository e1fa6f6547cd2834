import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { attendeeIn, checkInListOf, GAME_LIMITS, marksFor, odditiesOf, playChanges } from "..";
import { after, attempt, live, minute, play } from "../testing/acting";
import { madeUpGame, madeUpPlayer } from "../testing/made-up-game";

const mark = (userId, present, time, more) => ({
  kind: "attendance",
  at: minute(time),
  marks: [{ userId, teamId: "hawks", present, ...more }],
});
const walkOn = (userId, jersey, more) => mark(userId, true, 1, { walkOn: true, jersey, ...more });
const by = (type, ...playerIds) => ({ ...play(type, "hawks"), playerIds });
const lineOf = (sheet, userId) => sheet.stats.find((line) => line.userId === userId);

test("the later tap wins, in whatever order marks arrive", () => {
  const taps = fc.uniqueArray(fc.tuple(fc.boolean(), fc.integer({ min: 1, max: 50 })), {
    minLength: 1,
    selector: ([, time]) => time,
  });
  fc.assert(
    fc.property(taps, (arrived) => {
      const sheet = after(live, ...arrived.map((tap) => mark("hawks-7", ...tap)));
      const [latest] = [...arrived].sort((a, b) => b[1] - a[1]);
      expect(attendeeIn(sheet, "hawks-7").present).toBe(latest[0]);
    }),
    { seed: 7 },
  );
});

test("the number that a referee saw offline stands, although a renumbering and a later check-in came first", () => {
  const renumbered = madeUpGame({ squads: [madeUpPlayer("hawks", 50, { userId: "ana" })] });
  const sheet = after(renumbered, mark("ana", true, 5, { jersey: 50 }), mark("ana", true, 1, { jersey: 7 }), {
    kind: "start",
  });
  expect(sheet.attendance).toMatchObject([{ jersey: 7, present: true }]);
});

describe("a walk-on", () => {
  test("scores, has stats, and goes by their number until a name is typed", () => {
    const sheet = after(live, walkOn("new", 23), by("td", "new"), by("td", "new"), walkOn("new", 32));
    expect([sheet.homeScore, lineOf(sheet, "new").td, attendeeIn(sheet, "new").displayName]).toEqual([
      12,
      2,
      "#32",
    ]);
    const named = after(sheet, walkOn("new", 32, { displayName: "Sam" }), walkOn("new", 33));
    expect(attendeeIn(named, "new")).toMatchObject({ displayName: "Sam", jersey: 33, walkOn: true });
  });

  test("added by two devices is one player, but not across sides", () => {
    const sheet = after(
      live,
      walkOn("mine", 23),
      walkOn("theirs", 23),
      walkOn("owl", 23, { teamId: "owls" }),
      by("td", "mine"),
      by("td", "theirs"),
    );
    expect(sheet.attendance.filter((entry) => entry.walkOn).map(({ userId }) => userId)).toEqual([
      "mine",
      "owl",
    ]);
    expect(lineOf(sheet, "mine").td).toBe(2);
    const unticked = after(sheet, {
      kind: "attendance",
      at: minute(2),
      marks: marksFor(attendeeIn(sheet, "mine"), { present: false }),
    });
    expect(lineOf(unticked, "mine")).toBeUndefined();
  });

  test("cannot take a player's id, change sides, or come without limit", () => {
    expect(attempt(live, walkOn("owls-7", 23, { displayName: "Taken Over" })).code).toBe("id_taken");
    expect(attempt(after(live, walkOn("new", 23)), walkOn("new", 23, { teamId: "owls" })).code).toBe(
      "wrong_player",
    );
    const marks = Array.from(
      { length: GAME_LIMITS.walkOnsPerGame + 1 },
      (_, place) => walkOn(`new-${place}`, 23).marks[0],
    );
    expect(attempt(live, { kind: "attendance", marks }).code).toBe("too_many_walk_ons");
    expect(
      attendeeIn(after(live, mark("hawks-7", true, 1, { displayName: "Renamed" })), "hawks-7").displayName,
    ).toBe("Hawk 7");
  });
});

describe("an id that was joined to #8 at minute 10", () => {
  const joined = { ...live, aliases: [{ userId: "listed", sameAs: "hawks-8", since: minute(10) }] };
  const isPresentAfter = (...marks) => attendeeIn(after(joined, ...marks), "hawks-8").present;

  test("counts for #8, once, and keeps the first of a play that names both", () => {
    const sheet = after(joined, mark("listed", true, 1), by("td", "listed", "hawks-8"));
    expect(sheet.plays).toMatchObject([{ playerIds: ["hawks-8"], recordedAs: ["listed", "hawks-8"] }]);
    expect(sheet.attendance).toHaveLength(live.attendance.length);
    expect(lineOf(sheet, "hawks-8")).toMatchObject({ td: 1, completions: 0, catches: 0 });
  });

  test("is present if either record was marked so, until someone who sees one player says absent", () => {
    expect(isPresentAfter(mark("listed", true, 1), mark("hawks-8", false, 2))).toBe(true);
    expect(isPresentAfter(mark("listed", true, 11), mark("hawks-8", false, 12))).toBe(true);
    expect(isPresentAfter(mark("listed", true, 1), mark("hawks-8", false, 12))).toBe(false);
  });

  test("changes no play in a phone's eyes, and stays on a play that is retyped", () => {
    const sheet = after(joined, by("xp1", "listed"));
    expect(
      playChanges([{ ...sheet.plays[0], playerIds: ["listed"], recordedAs: undefined }], sheet.plays),
    ).toEqual([]);
    const retyped = after(sheet, {
      kind: "credit",
      playClientId: "c2",
      type: "td",
      playerIds: ["hawks-7", "hawks-8"],
    });
    expect(retyped.plays[0].recordedAs).toEqual(["hawks-7", "listed"]);
  });
});

test("a paper sheet has the roster at kickoff, and offers those who came or went since", () => {
  const spell = (leftAt) => ({ active: false, pastSpells: [{ joinedAt: minute(-9000), leftAt }] });
  const game = madeUpGame({
    squads: [
      madeUpPlayer("hawks", 1),
      madeUpPlayer("hawks", 2, spell(minute(60))),
      madeUpPlayer("hawks", 3, { joinedAt: minute(60) }),
      madeUpPlayer("hawks", 4, spell(minute(-60))),
    ],
  });
  const rosterIfStartedAt = (time) =>
    after(game, { kind: "start", at: minute(time) }).attendance.map(({ jersey }) => jersey);
  expect([rosterIfStartedAt(120), rosterIfStartedAt(121)]).toEqual([
    [1, 3],
    [1, 2],
  ]);
  expect(checkInListOf(game, "hawks", minute(3000))).toMatchObject([
    { jersey: 1, joinedSince: false, hasLeft: false },
    { jersey: 2, joinedSince: false, hasLeft: true },
    { jersey: 3, joinedSince: true },
  ]);
});

test("the review names what is odd, and a try returned by the defence is not", () => {
  expect(odditiesOf(after(live, play("td", "hawks", 7), play("xp2", "owls", 7)))).toEqual([]);
  const absent = [7, 8].map((jersey) => mark(`owls-${jersey}`, false, 1, { teamId: "owls" }));
  const sheet = after(live, play("sack", "hawks"), play("xp1", "owls", 7), walkOn("new", 7), ...absent);
  expect(odditiesOf(sheet).map(({ text }) => text)).toEqual([
    "1 play has no player.",
    "The game has 1 extra point but 0 touchdowns.",
    "Hawks has 2 players in #7.",
    "#7 is a walk-on for Hawks.",
    "Owls has 1 checked in; the minimum is 2.",
    "#7 Owl 7 has plays but is marked absent, so gets no stats.",
  ]);
});
