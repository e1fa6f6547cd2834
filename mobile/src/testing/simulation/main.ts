import { runSchedules } from "./run-schedule";

const count = Number(process.argv[2] ?? 100_000);

void runSchedules(count).then(({ taps, failure }) => {
  console.log(
    failure ?? `${count} schedules, ${taps} taps: nothing lost, doubled, reordered or merged unseen.`,
  );
  process.exitCode = failure ? 1 : 0;
});
