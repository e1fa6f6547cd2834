import { Refusal } from "@flag-league/domain";
import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";

const RATES = {
  requestsPerUser: { points: 20_000, minutes: 1 },
  openRequestsPerAddress: { points: 6000, minutes: 1 },
  signUpsPerAddress: { points: 1000, minutes: 15 },
  photosPerUser: { points: 30, minutes: 15 },
  invitesPerUser: { points: 500, minutes: 60 },
  failuresPerAccountAndAddress: { points: 10, minutes: 15 },
  failuresPerAccount: { points: 100, minutes: 15 },
  failuresPerAddress: { points: 400, minutes: 15 },
};

type Rate = keyof typeof RATES;

export class Throttled extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const wait = retryAfterSeconds > 60 ? `${Math.ceil(retryAfterSeconds / 60)} minutes` : "a minute";
    super(429, "too_many_requests", `Too many attempts. Try again in ${wait}.`);
  }
}

/** Thrown by a guess that was wrong, as opposed to a right one that a rule then refused. */
export class WrongGuess extends Refusal {}

export type Throttles = ReturnType<typeof createThrottles>;

export function createThrottles(scale: number) {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([rate, { points, minutes }]) => [
      rate,
      new RateLimiterMemory({ points: Math.ceil(points * scale), duration: minutes * 60 }),
    ]),
  ) as Record<Rate, RateLimiterMemory>;

  async function spend(rate: Rate, key: string): Promise<void> {
    try {
      await limiters[rate].consume(key);
    } catch (refused) {
      throw refused instanceof RateLimiterRes
        ? new Throttled(Math.ceil(refused.msBeforeNext / 1000))
        : refused;
    }
  }

  /** Charges a guess before it is checked, so that a burst cannot outrun the count, and refunds all but a wrong one. */
  async function guess<Result>(
    account: string,
    address: string,
    check: () => Promise<Result>,
  ): Promise<Result> {
    const charged: [Rate, string][] = [];
    const charges: typeof charged = [
      ["failuresPerAccountAndAddress", `${address} ${account}`],
      ["failuresPerAddress", address],
      ["failuresPerAccount", account],
    ];
    try {
      for (const charge of charges) {
        charged.push(charge);
        await spend(...charge);
      }
      return await check();
    } catch (error) {
      if (error instanceof WrongGuess) charged.length = 0;
      throw error;
    } finally {
      for (const [rate, key] of charged) await limiters[rate].reward(key);
    }
  }

  return { spend, guess };
}
