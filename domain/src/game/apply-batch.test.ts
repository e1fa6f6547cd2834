import fc from "fast-check";
import { expect, test } from "vitest";
import { afterGameEvent, applyBatch, inGameOrder, PLAY_TYPES } from "..";
import { after, attempt, live, minute, play } from "../testing/acting";
import { ADMIN, REFEREE } from "../testing/made-up-game";

const SEEDED = { seed: 20_270_107, numRuns: 300 };

const team = fc.constantFrom("hawks", "owls");
const earlier = fc.nat(8).map((place) => `a${place}`);
const anyPlay = fc
  .tuple(fc.constantFrom(...PLAY_TYPES), team, fc.constantFrom(0, 7, 8))
  .map((parts) => play(...parts));
const intent = fc.oneof(
  { weight: 12, arbitrary: anyPlay },
  { weight: 4, arbitrary: fc.tuple(anyPlay, earlier).map(([put, before]) => ({ ...put, before })) },
  fc.tuple(anyPlay, earlier).map(([change, playClientId]) => ({ ...change, kind: "credit", playClientId })),
  earlier.map((playClientId) => ({ kind: "undo", playClientId })),
  fc.tuple(team, fc.nat(3), fc.constantFrom(23, 24)).map(([teamId, place, jersey]) => ({
    kind: "attendance",
    marks: [{ userId: `${teamId}-walk-${place}`, teamId, jersey, present: true, walkOn: true }],
  })),
  fc.constantFrom("submit", "recall", "recall", "start").map((kind) => ({ kind })),
);
const anyActions = fc
  .array(fc.tuple(intent, fc.nat(6)), { minLength: 1, maxLength: 30, size: "max" })
  .map((taps) => taps.map(([tap, time], place) => ({ ...tap, clientId: `a${place}`, at: minute(time) })));

const send = (sheet, actions, stored) =>
  applyBatch(
    sheet,
    { version: live.version, after: live.lastChangeId, actions },
    { actor: ADMIN, now: minute(60), stored },
  );
const forAnyBatch = (check) =>
  fc.assert(
    fc.property(anyActions, fc.nat(30), (actions, cut) => void check(actions, send(live, actions), cut)),
    SEEDED,
  );

test("a batch has the result of its actions sent one by one, up to the first refusal", () => {
  forAnyBatch((actions, { sheet, accepted, version, refusal }) => {
    expect(sheet).toEqual(after(live, ...actions.slice(0, accepted)));
    expect(version).toBe(live.version + accepted);
    expect(refusal).toEqual(accepted < actions.length ? attempt(sheet, actions[accepted]) : undefined);
  });
});

test("a batch sent again after any part of it was stored ends the same", () => {
  forAnyBatch((actions, { steps, ...whole }, cut) => {
    const part = send(live, actions.slice(0, cut));
    const stored = new Map(
      part.steps.map((step) => [
        step.action.clientId,
        { userId: ADMIN.userId, version: step.after.version, changeId: step.after.lastChangeId },
      ]),
    );
    expect(send(part.sheet, actions, stored)).toMatchObject(whole);
  });
});

test("the log is in order of time, and can be rebuilt from the order of arrival", () => {
  forAnyBatch((_, { sheet: { plays } }) => {
    const times = plays.map(({ createdAt }) => createdAt);
    expect(times).toEqual([...times].sort());
    const ids = plays.map(({ clientId }) => clientId);
    for (const put of plays.filter(({ before }) => before))
      expect(ids.indexOf(put.clientId)).toBeLessThan(ids.indexOf(put.before));
    expect(inGameOrder([...plays].sort((a, b) => a.seq - b.seq))).toEqual(plays);
  });
});

test("a viewer follows an event with no request, and reloads after a gap or from another history", () => {
  const elsewhere = { ...live, lastChangeId: "restored" };
  forAnyBatch((_, { sheet, steps, version, lastChangeId }) => {
    const event = { version, lastChangeId, userId: ADMIN.userId, actions: steps.map(({ action }) => action) };
    expect(afterGameEvent(live, event)).toEqual(sheet);
    expect(afterGameEvent(sheet, event)).toBe(sheet);
    expect(afterGameEvent(elsewhere, event)).toBeUndefined();
    if (steps.length > 0)
      expect(afterGameEvent(live, { ...event, actions: event.actions.slice(1) })).toBeUndefined();
  });
});

test("two sheets of one version with the same last action, but another before it, conflict", () => {
  const last = { ...play("sack", "owls"), clientId: "last" };
  const [seen, restored] = ["one", "other"].map((clientId) =>
    after(live, { ...play("td", "hawks"), clientId }, last),
  );
  const actions = [{ kind: "submit", clientId: "next", at: minute(1) }];
  const codeFor = (last) =>
    applyBatch(restored, { version: seen.version, after: last, actions }, { actor: REFEREE, now: minute(1) })
      .refusal?.code;
  expect([seen.lastChangeId, restored.lastChangeId, undefined].map(codeFor)).toEqual([
    "version_conflict",
    undefined,
    undefined,
  ]);
});

test("a late request cannot bring back a play that a review has since discarded", () => {
  const [kept, discarded] = ["kept", "discarded"].map((clientId) => ({
    ...play("td", "hawks"),
    clientId,
    at: minute(1),
  }));
  const reviewed = after(live, play("safety", "owls"), kept);
  const stored = new Map([
    ["kept", { userId: ADMIN.userId, version: reviewed.version, changeId: reviewed.lastChangeId }],
  ]);
  expect(send(reviewed, [kept, discarded], stored)).toMatchObject({
    sheet: reviewed,
    accepted: 1,
    refusal: { code: "version_conflict" },
  });
});
