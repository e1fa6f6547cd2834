import { Refusal } from "@flag-league/domain";
import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";

const RATES = {
  requestsPerUser: { points: 20_000, minutes: 1 },
  openRequestsPerAddress: { points: 6000, minutes: 1 },
  signUpsPerAddress: { points: 1000, minutes: 15 },
  kilobytesSavedPerUser: { points: 20_000, minutes: 24 * 60 },
  photosPerUser: { points: 30, minutes: 15 },
  invitesPerUser: { points: 500, minutes: 60 },
  failuresPerAccountAndAddress: { points: 10, minutes: 15 },
  failuresPerAccount: { points: 100, minutes: 15 },
  failuresPerAddress: { points: 400, minutes: 15 },
};

type Rate = keyof typeof RATES;

function waitInWords(seconds: number): string {
  if (seconds > 2 * 3600) return `${Math.ceil(seconds / 3600)} hours`;
  return seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : "a minute";
}

export class Throttled extends Refusal {
  constructor(
    rate: Rate,
    readonly retryAfterSeconds: number,
  ) {
    const cause =
      rate === "kilobytesSavedPerUser"
        ? "This account has saved as much as it may in a day"
        : "Too many attempts";
    super(429, "too_many_requests", `${cause}. Try again in ${waitInWords(retryAfterSeconds)}.`);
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

  async function spend(rate: Rate, key: string, points = 1): Promise<void> {
    try {
      await limiters[rate].consume(key, points);
    } catch (refused) {
      throw refused instanceof RateLimiterRes
        ? new Throttled(rate, Math.ceil(refused.msBeforeNext / 1000))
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

  /** Charges a change by its size, whatever it is to, so that no route lets one account fill the disk. */
  async function saving<Result>(userId: string, bytes: number, save: () => Promise<Result>): Promise<Result> {
    const kilobytes = Math.ceil(bytes / 1000) || 1;
    try {
      await spend("kilobytesSavedPerUser", userId, kilobytes);
      return await save();
    } catch (error) {
      await limiters.kilobytesSavedPerUser.reward(userId, kilobytes);
      throw error;
    }
  }

  return { spend, guess, saving };
}
