/** Runs `work` once, `delayMs` after the first of a burst of calls. */
export function batched(work: () => void, delayMs: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      work();
    }, delayMs);
  };
}

/** Runs `work` once the screen has been drawn. Returns a function that calls it off. */
export function afterNextFrame(work: () => void): () => void {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && work()));
  return () => void (isWanted = false);
}

/** The wait before the next try, doubling from a second, and spread so that phones do not try in step. */
export const backOffMs = (failures: number, longestMs = 15_000): number =>
  Math.min(1000 * 2 ** failures, longestMs) * (0.5 + Math.random() / 2);
