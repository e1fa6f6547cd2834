import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ACTION_FIELDS, checkInListOf, LIMITS, PLAY_TYPES, playChanges, previewActions, Refusal } from "..";
import { after, attempt, live, play } from "../testing/acting";
import { ADMIN, KICKOFF, madeUpGame, madeUpPlayer, REFEREE } from "../testing/made-up-game";

const SEEDED = { seed: 20_270_106, numRuns: 300 };

describe("who may do what, and when", () => {
  const played = after(live, play("td", "hawks", 7));
  const submitted = after(played, { kind: "submit" });
  const sheets = {
    scheduled: madeUpGame(),
    live: played,
    submitted,
    final: after(submitted, { kind: "confirm" }),
    forfeit: after(played, { kind: "forfeit", winnerTeamId: "owls" }),
    cancelled: after(played, { kind: "cancel" }),
  };
  const fields = {
    marks: [],
    teamIds: ["owls"],
    ...play("td", "hawks"),
    playClientId: "c2",
    winnerTeamId: "owls",
    reason: "A mistake",
  };
  const statesFor = (kind, actor) =>
    Object.keys(sheets).filter(
      (state) => !(attempt(sheets[state], { ...fields, kind }, actor) instanceof Refusal),
    );

  test.each([
    ["attendance", true, ["scheduled", "live"]],
    ["start", true, ["scheduled", "live"]],
    ["play", true, ["live"]],
    ["credit", true, ["live"]],
    ["undo", true, ["live"]],
    ["submit", true, ["live", "submitted"]],
    ["recall", true, ["live", "submitted"]],
    ["no-show", true, ["scheduled", "live", "forfeit", "cancelled"]],
    ["reset", false, ["live"]],
    ["confirm", false, ["submitted"]],
    ["forfeit", false, ["scheduled", "live", "submitted"]],
    ["cancel", false, ["scheduled", "live", "submitted"]],
    ["reopen", false, ["submitted", "final", "forfeit", "cancelled"]],
  ])("%s", (kind, refereeMay, states) => {
    expect(statesFor(kind, ADMIN)).toEqual(states);
    expect(statesFor(kind, REFEREE)).toEqual(refereeMay ? states : []);
    expect(statesFor(kind, { ...REFEREE, userId: "another referee" })).toEqual([]);
  });

  test("a game starts only in an active season", () => {
    expect(attempt(madeUpGame({ seasonStatus: "registration" }), { kind: "start" }).code).toBe(
      "season_not_active",
    );
  });
});

describe("any sequence of actions", () => {
  const team = fc.constantFrom("hawks", "owls");
  const jerseys = fc.array(fc.constantFrom(0, 7, 8, 99), { maxLength: 2 });
  const playClientId = fc.nat(30).map((version) => `c${version}`);
  const intent = fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .tuple(fc.constantFrom(...PLAY_TYPES), team, jerseys)
        .map(([type, teamId, who]) => play(type, teamId, ...who)),
    },
    fc.record({ kind: fc.constant("undo"), playClientId }),
    fc
      .tuple(playClientId, team, jerseys)
      .map(([id, teamId, who]) => ({ ...play("td", teamId, ...who), kind: "credit", playClientId: id })),
    fc.tuple(team, fc.constantFrom(0, 7, 8), fc.boolean()).map(([teamId, jersey, present]) => ({
      kind: "attendance",
      marks: [{ userId: `${teamId}-${jersey}`, teamId, present }],
    })),
  );

  function acceptedOf(intents) {
    const accepted = [];
    const sheet = intents.reduce((current, next) => {
      const result = attempt(current, next);
      if (result instanceof Refusal) return current;
      accepted.push({ clientId: `c${current.version}`, at: KICKOFF, ...next });
      return result;
    }, live);
    return { sheet, accepted };
  }
  const forAnyGame = (check) =>
    fc.assert(
      fc.property(
        fc.array(intent, { maxLength: 50, size: "max" }),
        (intents) => void check(acceptedOf(intents)),
      ),
      SEEDED,
    );

  test("gives the score and the ratings of the specification", () => {
    forAnyGame(({ sheet }) => {
      const standing = sheet.plays.filter(({ undone }) => !undone);
      const count = (keep, ...types) =>
        standing.filter((each) => keep(each) && types.includes(each.type)).length;
      for (const [teamId, score] of [
        ["hawks", sheet.homeScore],
        ["owls", sheet.awayScore],
      ]) {
        const own = (each) => each.teamId === teamId;
        expect(score).toBe(6 * count(own, "td") + count(own, "xp1") + 2 * count(own, "xp2", "safety"));
      }
      expect(sheet.stats.map(({ userId }) => userId)).toEqual(
        sheet.attendance.filter(({ present }) => present).map(({ userId }) => userId),
      );
      for (const { userId, rating } of sheet.stats) {
        const [first, second] = [0, 1].map((place) => (each) => each.playerIds[place] === userId);
        const completions = count(first, "completion") + count(second, "td");
        expect(rating).toBe(
          6 * count(first, "td") +
            2 * count(first, "xp1", "xp2") +
            4 * count(first, "int") +
            count(first, "flagPull") +
            3 * count(first, "sack") +
            0.5 * completions,
        );
      }
    });
  });

  test("raises the version by one each, and names only players of the play's own team", () => {
    forAnyGame(({ sheet, accepted }) => {
      expect(sheet.version).toBe(live.version + accepted.length);
      expect(sheet.plays.map(({ seq }) => seq)).toEqual(sheet.plays.map((_, index) => index + 1));
      for (const { teamId, playerIds } of sheet.plays)
        for (const userId of playerIds) expect(userId).toMatch(new RegExp(`^${teamId}-[078]$`));
    });
  });

  test("previews on a phone exactly as the server applies it", () => {
    forAnyGame(({ sheet, accepted }) =>
      expect(previewActions(live, accepted, ADMIN.userId)).toEqual({
        ...sheet,
        version: live.version,
        lastChangeId: live.lastChangeId,
      }),
    );
  });
});

test("a game holds a limited number of plays, and can still be submitted when full", () => {
  const { plays } = after(live, play("sack", "owls"));
  const full = { ...live, plays: Array(LIMITS.playsPerGame).fill(plays[0]), version: 5 };
  expect(attempt(full, play("td", "hawks")).code).toBe("too_many_plays");
  expect(attempt({ ...full, version: LIMITS.actionsPerGame }, { kind: "submit" }).state).toBe("submitted");
});

test("crediting an undone play is accepted and changes nothing", () => {
  const undone = after(live, play("td", "hawks", 7), { kind: "undo", playClientId: "c2" });
  expect(after(undone, { kind: "credit", playClientId: "c2", playerIds: ["hawks-8"] })).toEqual({
    ...undone,
    version: undone.version + 1,
    lastChangeId: expect.any(String),
  });
});

test("someone on both teams is offered on both check-in lists, and absent for one does not unseat them from the other", () => {
  const squads = [
    madeUpPlayer("hawks", 7),
    madeUpPlayer("owls", 3, { userId: "hawks-7", joinedAt: "2021-01-01T00:00:00.000Z" }),
  ];
  const mark = (teamId, present) => ({ kind: "attendance", marks: [{ userId: "hawks-7", teamId, present }] });
  const sheet = after(madeUpGame({ squads }), mark("owls", true), mark("hawks", false));
  expect(sheet.attendance).toMatchObject([{ teamId: "owls", jersey: 3, present: true }]);
  expect(checkInListOf(sheet, "hawks", KICKOFF)).toMatchObject([{ jersey: 7, present: false }]);
});

test("two logs differ by plays added, undone, credited or missing", () => {
  const seen = after(live, play("td", "hawks", 7), play("int", "owls", 7));
  const latest = after(
    seen,
    { kind: "undo", playClientId: "c2" },
    { kind: "credit", playClientId: "c3", playerIds: [] },
    play("sack", "owls"),
  );
  expect(playChanges(seen.plays, latest.plays).map(({ change }) => change)).toEqual([
    "undone",
    "credited",
    "added",
  ]);
  expect(playChanges(seen.plays, live.plays).map(({ change }) => change)).toEqual(["missing", "missing"]);
});

test("a tap's time is stored in UTC, whatever offset it came with", () => {
  expect(ACTION_FIELDS.start.parse({ clientId: "a", version: 0, at: "2027-03-21T11:00:00+01:00" }).at).toBe(
    KICKOFF,
  );
});
