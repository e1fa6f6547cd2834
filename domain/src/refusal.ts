export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429;

export type RefusalDetails = {
  /** The input that is at fault, as a dotted path, so that a form can show the message beside it. */
  field?: string;
  games?: { id: string }[];
};

/** A request that the rules turn down. Its message is a sentence fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }

  toBody(): { code: string; message: string } & RefusalDetails {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const badInput = (code: string, message: string, field?: string): Refusal =>
  new Refusal(400, code, message, { field });

export const forbidden = (message: string): Refusal => new Refusal(403, "forbidden", message);

export const notFound = (what: string): Refusal =>
  new Refusal(404, "not_found", `That ${what} does not exist.`);

export const conflict = (code: string, message: string, details?: RefusalDetails): Refusal =>
  new Refusal(409, code, message, details);
