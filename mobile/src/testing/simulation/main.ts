import { runSchedules } from "./run-schedule";

const [count = 100_000, firstSeed] = process.argv.slice(2).map(Number);

// Most of the time would go on the stack traces of refusals.
Object.assign(Error, { stackTraceLimit: 0 });

void runSchedules(count, firstSeed).then(({ taps, reviews, restores, deliveredAgain, failure }) => {
  const seen = `${taps} taps, ${reviews} reviews, ${restores} restores, ${deliveredAgain} actions delivered again`;
  console.log(failure ?? `${count} schedules (${seen}): nothing lost, doubled, reordered or merged unseen.`);
  process.exitCode = failure ? 1 : 0;
});
