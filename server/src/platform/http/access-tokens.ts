import { Refusal, type Actor, type Roles } from "@flag-league/domain";
import { errors, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { fixedSql } from "../database/fixed-sql";
import type { Store } from "../database/store";

const LIFETIME_SECONDS = 15 * 60;

export type Caller = Actor & { sessionId: string; rolesVersion: number };

type Claims = { sub: string; exp: number; sid: string; roles: Roles; rolesVersion: number };

export type AccessTokens = Awaited<ReturnType<typeof createAccessTokens>>;

export const signedOut = (): Refusal => new Refusal(401, "signed_out", "Sign in to continue.");

export async function createAccessTokens(store: Store) {
  const { signingKey } = await store.db.selectFrom("server").select("signingKey").executeTakeFirstOrThrow();
  const secret = new TextEncoder().encode(signingKey);
  const key = await crypto.subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
  const nowInSeconds = () => Math.floor(store.clock() / 1000);
  // Checking a signature costs more than recording a play. Expiry and revocation are checked every time.
  const verified = new LRUCache<string, Claims>({ max: 5000 });

  async function claimsOf(token: string): Promise<Claims> {
    const known = verified.get(token);
    if (known) return known;
    try {
      const { payload } = await jwtVerify<Claims>(token, key, {
        algorithms: ["HS256"],
        currentDate: new Date(store.clock()),
      });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? signedOut() : error;
    }
  }

  async function isCurrent({ sessionId, rolesVersion }: Caller): Promise<boolean> {
    const [user] = await fixedSql<{ rolesVersion: number }>(store.db)`
      select "rolesVersion" from sessions join users on users.id = "userId" where sessions.id = ${sessionId}
    `;
    return user?.rolesVersion === rolesVersion;
  }

  return {
    isCurrent,

    issue: ({ userId, sessionId, roles, rolesVersion }: Caller): Promise<string> =>
      new SignJWT({ sid: sessionId, roles, rolesVersion })
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(userId)
        .setIssuedAt(nowInSeconds())
        .setExpirationTime(nowInSeconds() + LIFETIME_SECONDS)
        .sign(key),

    async callerOf(authorization = ""): Promise<Caller> {
      const { sub, exp, sid, roles, rolesVersion } = await claimsOf(authorization.replace(/^Bearer +/i, ""));
      const caller = { userId: sub, sessionId: sid, roles, rolesVersion };
      if (exp <= nowInSeconds() || !(await isCurrent(caller))) throw signedOut();
      return caller;
    },
  };
}
