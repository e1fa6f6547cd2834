import type { RefusalDetails } from "@flag-league/domain";

export const NO_ACCESS = "You no longer have access";
export const OUT_OF_DATE_TEXT =
  "This app is out of date and cannot understand its server. Update it to carry on.";
const OUT_OF_DATE = "out_of_date";

/** Any request that failed. Status 0 means that our server was not reached. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }

  /** Nothing was decided, so the same request may work later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500 || this.isOutOfDate;
  }

  /** Our server answered, but is of another release than this app. */
  get isOutOfDate(): boolean {
    return this.code === OUT_OF_DATE;
  }
}

export const isTemporary = (error: unknown): boolean => error instanceof RequestError && error.isTemporary;

export const outOfDate = (): RequestError => new RequestError(426, OUT_OF_DATE, OUT_OF_DATE_TEXT);

export const unreachable = (): RequestError =>
  new RequestError(0, "unreachable", "The server is slow or cannot be reached. Check your connection.");
