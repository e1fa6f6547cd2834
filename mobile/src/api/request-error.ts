import type { RefusalDetails } from "@flag-league/domain";

export const NO_ACCESS = "You no longer have access";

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
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const unreachable = (): RequestError =>
  new RequestError(0, "unreachable", "The server is slow or cannot be reached. Check your connection.");
