import { NO_ROLES, type Actor, type Session } from "@flag-league/domain";
import { create } from "zustand";
import { deviceStore } from "@/lib/device-store";
import { secretStore } from "@/lib/secret-store";

const KEYS = { identity: "identity", refresh: "refresh-token", access: "access-token" };

/** The keychain may refuse more. A longer access token is not kept, and the next launch refreshes it. */
const LONGEST_SECRET = 2000;

function storedSession(): Session | null {
  const identity = deviceStore.get(KEYS.identity);
  const refreshToken = identity && secretStore.get(KEYS.refresh);
  if (!identity || !refreshToken) return null;
  return {
    ...(JSON.parse(identity) as Session),
    refreshToken,
    accessToken: secretStore.get(KEYS.access) ?? "",
  };
}

export const useSession = create<{ session: Session | null }>(() => ({ session: storedSession() }));

export const currentSession = (): Session | null => useSession.getState().session;

let isOnlyInMemory = false;

export const rereadSession = (): void => {
  if (isOnlyInMemory) return;
  const session = storedSession();
  if (JSON.stringify(session) !== JSON.stringify(currentSession())) useSession.setState({ session });
};

function storeSession({ accessToken, refreshToken, ...identity }: Session): void {
  // The identity goes first and comes back last, so a half-stored change never pairs it with another's tokens.
  if (storedSession()?.userId !== identity.userId) deviceStore.remove(KEYS.identity);
  secretStore.set(KEYS.refresh, refreshToken);
  secretStore.set(KEYS.access, accessToken.length <= LONGEST_SECRET ? accessToken : "");
  deviceStore.set(KEYS.identity, JSON.stringify(identity));
}

/** Storage that is full or locked must not stop requests. The change then lasts until the app is closed. */
function tryToStore(change: () => void): void {
  try {
    change();
    isOnlyInMemory = false;
  } catch {
    isOnlyInMemory = true;
  }
}

export function keepSession({ accessToken, refreshToken, ...identity }: Session): void {
  // In the order of a stored one, so that the two compare equal as text.
  const session = { ...identity, refreshToken, accessToken };
  useSession.setState({ session });
  tryToStore(() => storeSession(session));
}

export function dropSession(): void {
  tryToStore(() => {
    deviceStore.remove(KEYS.identity);
    secretStore.remove(KEYS.refresh);
    secretStore.remove(KEYS.access);
  });
  useSession.setState({ session: null });
}

const NOBODY: Actor = { userId: "", roles: NO_ROLES };

/** The user and their roles as last heard, so that it works offline. The server decides for itself. */
export const useActor = (): Actor => useSession(({ session }) => session ?? NOBODY);
