import { endpoints, notFound, type Endpoint, type InputOf, type ReplyOf } from "@flag-league/domain";
import { setOnline, setUnderstood } from "./connection";
import { exchange, serverAnswers, type Answer, type Input } from "./exchange";
import { NO_ACCESS, outOfDate, RequestError, unreachable } from "./request-error";
import { noteServerClock } from "./server-clock";
import { currentSession, dropSession, keepSession } from "./session";

const isSuccess = ({ status }: Answer): boolean => status >= 200 && status < 300;

/** What is not in our API's shape is from something in between, such as a Wi-Fi login page, or another release. */
async function errorOf({ method }: Endpoint, answer: Answer): Promise<RequestError> {
  const { status, body } = answer;
  if (isSuccess(answer)) return body !== undefined && (await serverAnswers()) ? outOfDate() : unreachable();
  const { code, message, ...details } = (body ?? {}) as { code?: unknown; message?: unknown };
  if (typeof code !== "string" || typeof message !== "string") return unreachable();
  if (status === 404 && message === notFound("address").message) return outOfDate();
  return new RequestError(
    status,
    code,
    code === "forbidden" && method !== "GET" ? NO_ACCESS : message,
    details,
  );
}

async function attempt<E extends Endpoint>(endpoint: E, input: Input, token?: string): Promise<ReplyOf<E>> {
  const answer = await exchange(endpoint, input, token);
  const reply = isSuccess(answer) ? endpoint.reply.safeParse(answer.body) : undefined;
  if (reply?.success) {
    noteServerClock(answer);
    setUnderstood(endpoint, true);
    setOnline(true);
    return reply.data as ReplyOf<E>;
  }
  const error = await errorOf(endpoint, answer);
  if (error.isOutOfDate) setUnderstood(endpoint, false);
  setOnline(error.isOutOfDate || !error.isTemporary);
  throw error;
}

const isUnauthorised = (error: unknown): boolean => error instanceof RequestError && error.status === 401;

let renewal: Promise<void> | undefined;

/** Only a refresh that the server refuses signs the user out. */
export function renewAccess(): Promise<void> {
  const refreshToken = currentSession()?.refreshToken ?? "";
  const isStillCurrent = () => currentSession()?.refreshToken === refreshToken;
  renewal ??= attempt(endpoints.refresh, { body: { refreshToken } })
    .then((session) => void (isStillCurrent() && keepSession(session)))
    .catch((error: unknown) => {
      if (isUnauthorised(error) && isStillCurrent()) dropSession();
      throw error;
    })
    .finally(() => (renewal = undefined));
  return renewal;
}

/** The one way to the server. It never sends with the token of anyone but `userId`. */
export async function request<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | { body: FormData } = {} as InputOf<E>,
  userId = currentSession()?.userId,
): Promise<ReplyOf<E>> {
  if (endpoint.open) return attempt(endpoint, input);
  function token(): string {
    const session = currentSession();
    if (!session || session.userId !== userId)
      throw new RequestError(401, "signed_out", "Sign in to continue.");
    return session.accessToken;
  }

  const first = token();
  try {
    return await attempt(endpoint, input, first);
  } catch (error) {
    if (!isUnauthorised(error)) throw error;
    if (token() === first) await renewAccess();
    return attempt(endpoint, input, token());
  }
}
