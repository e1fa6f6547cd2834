import { badInput, type Refusal } from "../refusal";

type Issue = { path: readonly PropertyKey[]; message: string };

/** Turns a schema's first complaint into a refusal that names the input at fault. */
export function refusalOfIssue({ path, message }: Issue): Refusal {
  const field = path.map(String).join(".") || undefined;
  // Our own messages are sentences that name their subject; zod's are fragments that do not.
  const sentence = message.endsWith(".") ? message : `${field ?? "The request"}: ${message}.`;
  return badInput("bad_input", sentence, field);
}
