import type { Session } from "@flag-league/domain";
import { findChromium } from "../../scripts/programs.mjs";

export const CHROMIUM = {
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--no-first-run",
  ],
};

/** A browser's storage as signing in leaves it. */
export function storageSignedIn(origin: string, { accessToken, refreshToken, ...identity }: Session) {
  const entries = {
    identity: JSON.stringify(identity),
    "refresh-token": refreshToken,
    "access-token": accessToken,
  };
  return {
    cookies: [],
    origins: [{ origin, localStorage: Object.entries(entries).map(([name, value]) => ({ name, value })) }],
  };
}
