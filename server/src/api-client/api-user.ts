import { request, type IncomingMessage } from "node:http";
import { json } from "node:stream/consumers";
import {
  API_BASE_PATH,
  endpoints,
  pathOf,
  Refusal,
  type Endpoint,
  type Gender,
  type InputOf,
  type InviteKind,
  type RefusalStatus,
  type ReplyOf,
  type Session,
} from "@flag-league/domain";
import { newId } from "../platform/ids";

export const PASSWORD = "made-up-league";

export type Identity = { name: string; email?: string; gender?: Gender; jersey?: number };

type Answer = { status: number; body: { code: string; message: string } & Record<string, unknown> };

/** Through node:http, since fetch costs the caller more than most calls cost the server. */
export async function send(
  origin: string,
  endpoint: Endpoint,
  input: object = {},
  token?: string,
): Promise<Answer> {
  const { body } = input as { body?: unknown };
  const text = JSON.stringify(body) as string | undefined;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(text && { "content-type": "application/json", "content-length": Buffer.byteLength(text) }),
  };
  const url = origin + API_BASE_PATH + pathOf(endpoint, input);
  const reply = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, { method: endpoint.method, headers }, resolve).on("error", reject).end(text),
  );
  return { status: reply.statusCode ?? 0, body: (await json(reply)) as Answer["body"] };
}

function replyOf<E extends Endpoint>(_endpoint: E, { status, body }: Answer): ReplyOf<E> {
  if (status >= 300) throw new Refusal(status as RefusalStatus, body.code, body.message);
  return body as ReplyOf<E>;
}

/** One person using the API, for the demo, the tests and the benchmarks. */
export class ApiUser {
  constructor(
    public origin: string,
    readonly name: string,
    readonly email: string,
    public session: Session,
  ) {}

  static async signUp(origin: string, { name, email, gender = "other", jersey }: Identity): Promise<ApiUser> {
    const body = { email: email ?? `${newId().toLowerCase()}@example.com`, password: PASSWORD };
    const session = replyOf(endpoints.signUp, await send(origin, endpoints.signUp, { body }));
    const user = new ApiUser(origin, name, body.email, session);
    await user.call(endpoints.saveProfile, { body: { displayName: name, gender, defaultJersey: jersey } });
    return user;
  }

  get id(): string {
    return this.session.userId;
  }

  /** Returns a current access token. */
  async refresh(): Promise<string> {
    const body = { refreshToken: this.session.refreshToken };
    this.session = replyOf(endpoints.refresh, await send(this.origin, endpoints.refresh, { body }));
    return this.session.accessToken;
  }

  /** The answer, whatever its status, after one refresh if the first was 401. */
  async attempt(endpoint: Endpoint, input: object = {}): Promise<Answer> {
    const first = await send(this.origin, endpoint, input, this.session.accessToken);
    const token = first.status === 401 && (await this.refresh().catch(() => undefined));
    return token ? send(this.origin, endpoint, input, token) : first;
  }

  async call<E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<ReplyOf<E>> {
    return replyOf(endpoint, await this.attempt(endpoint, input));
  }

  async join(inviter: ApiUser, kind: InviteKind, scopeId: string): Promise<void> {
    const { code } = await inviter.call(endpoints.sendInvite, {
      body: { kind, scopeId, targetEmail: this.email },
    });
    await this.call(endpoints.redeemInvite, { body: { code } });
  }
}
