import { conflict, Refusal } from "@flag-league/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isClash } from "../database/clashes";
import { Throttled } from "./throttles";

function refusalOf(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (isClash(error))
    return conflict("clash", "That clashes with something already saved. Reload and try again.");
  if (error.statusCode === 413) return new Refusal(413, "too_large", "That request is too large.");
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(
      400,
      "bad_request",
      `The request could not be read: ${error.message.replace(/\.$/, "")}.`,
    );
  }
  return undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error);
  if (refusal instanceof Throttled) reply.header("retry-after", refusal.retryAfterSeconds);
  if (refusal) return void reply.status(refusal.status).send(refusal.toBody());

  // A database error's other fields can quote a row, and with it a code or a hash.
  request.log.error(
    { route: request.routeOptions.url, code: error.code, stack: error.stack },
    "request failed",
  );
  reply
    .status(500)
    .send({ code: "server_error", message: "The server could not do that just now. Try again." });
}
