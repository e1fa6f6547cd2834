import {
  API_BASE_PATH,
  endpoints,
  pathOf,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from "@flag-league/domain";
import { SERVER_ORIGIN } from "@/lib/server-origin";
import { setOnline } from "./connection";
import { NO_ACCESS, RequestError, unreachable } from "./request-error";
import { currentSession, dropSession, keepSession } from "./session";

const TIMEOUT_MS = 8000;
const UPLOAD_TIMEOUT_MS = 90_000;

type Input = { params?: unknown; query?: unknown; body?: unknown };

async function exchange(
  endpoint: Endpoint,
  input: Input,
  token?: string,
): Promise<{ status: number; body: unknown }> {
  const isUpload = input.body instanceof FormData;
  const isJson = input.body !== undefined && !isUpload;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const reply = await fetch(SERVER_ORIGIN + API_BASE_PATH + pathOf(endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(input.body) : (input.body as FormData | undefined),
      signal: timeout.signal,
    });
    return { status: reply.status, body: await reply.json() };
  } catch {
    return { status: 0, body: null };
  } finally {
    clearTimeout(timer);
  }
}

/** Whatever is not in our API's own shape, such as a Wi-Fi login page, did not come from our server. */
function errorOf({ method }: Endpoint, status: number, body: unknown): RequestError {
  const { code, message, ...details } = (body ?? {}) as { code?: unknown; message?: unknown };
  if (status < 400 || typeof code !== "string" || typeof message !== "string") return unreachable();
  return new RequestError(
    status,
    code,
    code === "forbidden" && method !== "GET" ? NO_ACCESS : message,
    details,
  );
}

async function attempt<E extends Endpoint>(endpoint: E, input: Input, token?: string): Promise<ReplyOf<E>> {
  const { status, body } = await exchange(endpoint, input, token);
  const reply = status >= 200 && status < 300 ? endpoint.reply.safeParse(body) : undefined;
  if (reply?.success) {
    setOnline(true);
    return reply.data as ReplyOf<E>;
  }
  const error = errorOf(endpoint, status, body);
  setOnline(!error.isTemporary);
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
