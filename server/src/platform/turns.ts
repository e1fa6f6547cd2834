export type Turns = ReturnType<typeof createTurns>;

/** The longest that waiting work gives way to new arrivals. */
const LONGEST_PAUSE_MS = 50;

/**
 * Runs a few jobs at a time, so that a burst waits here and not in the event loop, the thread pool or the
 * database, where everyone else would wait behind it. Each kind of job has its own line, and the lines go in rotation.
 */
export function createTurns(atOnce: number) {
  const lines = new Map<string, (() => void)[]>();
  let free = atOnce;
  let scheduledAt: number | undefined;
  let isGivingWay = false;

  function startWaitingJobs(): void {
    const pauses = isGivingWay && performance.now() - (scheduledAt ?? 0) < LONGEST_PAUSE_MS;
    isGivingWay = false;
    if (pauses) return void setImmediate(startWaitingJobs);
    scheduledAt = undefined;
    for (const [name, line] of lines) {
      if (free <= 0) return;
      free -= 1;
      line.shift()?.();
      lines.delete(name);
      if (line.length > 0) lines.set(name, line);
    }
  }

  /** Jobs start only once the network has been read, since on SQLite one could otherwise follow another forever. */
  function schedule(): void {
    if (scheduledAt !== undefined || lines.size === 0) return;
    scheduledAt = performance.now();
    setImmediate(startWaitingJobs);
  }

  function release(): void {
    free += 1;
    schedule();
  }

  return {
    async take<Result>(line: string, job: () => Promise<Result>): Promise<Result> {
      await new Promise<void>((start) => {
        if (!lines.get(line)?.push(start)) lines.set(line, [start]);
        schedule();
      });
      try {
        return await job();
      } finally {
        release();
      }
    },

    /** Lets another job run while this one waits for something that costs us nothing, such as a lock or an upload. */
    async standAside<Result>(wait: () => Promise<Result>): Promise<Result> {
      release();
      try {
        return await wait();
      } finally {
        free -= 1;
      }
    },

    /** Starts nothing in this pass of the event loop. */
    giveWay: (): void => void (isGivingWay = true),

    waitingIn: (line: string): number => lines.get(line)?.length ?? 0,
  };
}
