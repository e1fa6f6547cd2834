import {
  attendeesOf,
  checkInsOf,
  creditsFor,
  isRecordable,
  lineupOf,
  pick,
  recordedPlayersOf,
  withTotals,
  type Sheet,
} from "@flag-league/domain";
import { madeUpPlayer } from "@flag-league/domain/src/testing/made-up-game";
import { likelyTaps } from "./likely-taps";
import { FIXTURE, GAME, type Tab, type World } from "./world";

const edit = (world: World, changes: Partial<Sheet>) => world.onServer(() => world.games.edit(GAME, changes));

/** The event stream starts afresh, and the app loads its assigned games. */
export const reconnect = (tab: Tab): void => void Object.assign(tab, { events: [], owesList: true });

function setAwayTeam(world: World, awayTeamId: string): void {
  const plays = ({ teamId }: { teamId: string }) => teamId === FIXTURE.homeTeamId || teamId === awayTeamId;
  const squads = [...FIXTURE.squads, madeUpPlayer("bears", 1), madeUpPlayer("bears", 2)].filter(plays);
  const attendance = lineupOf({ attendance: world.games.stored(GAME).attendance.filter(plays), squads });
  edit(world, { awayTeamId, awayTeamName: awayTeamId, squads, attendance, rosterStamp: world.newId() });
}

/** A coach says who a walk-on was. That raises no version. */
function joinWalkOn(world: World, sheet: Sheet): void {
  const walkOn = sheet.attendance.find((entry) => entry.walkOn);
  const sameAs = sheet.squads.find(({ teamId }) => teamId === walkOn?.teamId)?.userId;
  if (!walkOn || !sameAs) return;
  const aliases = [
    ...sheet.aliases.map((alias) => (alias.sameAs === walkOn.userId ? { ...alias, sameAs } : alias)),
    { userId: walkOn.userId, sameAs, since: world.now() },
  ];
  const plays = sheet.plays.map((play) => ({ ...play, ...creditsFor(aliases, recordedPlayersOf(play)) }));
  const attendance = attendeesOf(sheet.attendance.flatMap(checkInsOf), aliases, (userId) => userId);
  world.games.put(withTotals({ ...sheet, aliases, plays, attendance, rosterStamp: world.newId() }));
  for (const tab of world.tabs) tab.owesList = true;
}

/** Puts right whatever in the game could hold this sheet's queue. */
export function makeRoomFor(world: World, recorded: Sheet): void {
  const current = () => world.games.stored(GAME);
  if (current().refereeId !== FIXTURE.refereeId) edit(world, { refereeId: FIXTURE.refereeId });
  if (!isRecordable(current().state)) world.officeActs({ kind: "reopen", reason: "To take the held plays" });
  if (current().awayTeamId !== recorded.awayTeamId) {
    world.officeActs({ kind: "reset", reason: "The wrong teams" });
    setAwayTeam(world, recorded.awayTeamId);
  }
  if (current().state === "scheduled") world.officeActs({ kind: "start" });
}

export function officeMove(world: World): void {
  const sheet = world.games.stored(GAME);
  const roll = world.random();
  const isAmiss = sheet.refereeId !== FIXTURE.refereeId || !isRecordable(sheet.state);
  if (sheet.state === "submitted" && roll < 0.3) world.officeActs({ kind: "confirm" });
  else if (isAmiss) makeRoomFor(world, sheet);
  else if (sheet.state === "scheduled" && roll < 0.25)
    setAwayTeam(world, sheet.awayTeamId === "owls" ? "bears" : "owls");
  else if (roll < 0.08) world.officeActs({ kind: "reset", reason: "The wrong game" });
  else if (roll < 0.16) world.officeActs({ kind: "cancel" });
  else if (roll < 0.32) edit(world, { refereeId: pick(world.random, [FIXTURE.refereeId, "someone-else"]) });
  else if (roll < 0.45) joinWalkOn(world, sheet);
  else likelyTaps(world.random, sheet, world.newId).forEach(world.officeActs);
}

export const backUp = (world: World): void => void world.backups.push(world.games.backUp());

export function restore(world: World): void {
  pick(world.random, world.backups.slice(-2))();
  world.network.loseRequests();
  world.tabs.forEach(reconnect);
  world.ledger.counts.restores += 1;
}

/** After a restore the game goes another way, and ends at the very version that the phones last saw. */
export function restoreAndDiverge(world: World): void {
  const versionNow = () => world.games.stored(GAME).version;
  const seen = versionNow();
  restore(world);
  while (versionNow() < seen - 1) edit(world, { field: world.newId() });
  world.officeActs({ kind: "cancel" });
}
