import type { Gender } from "@flag-league/domain";
import type { Generated } from "kysely";
import type { Flag } from "./flag";

export type AccountTables = {
  server: { id: number; signingKey: string };
  /** Everyone who can be on a sheet or sign in. One with an email has an account. */
  users: {
    id: string;
    email: string | null;
    passwordHash: string | null;
    displayName: string;
    hasProfile: Generated<Flag>;
    gender: Gender;
    birthYear: number | null;
    defaultJersey: number | null;
    photoId: string | null;
    pushToken: string | null;
    /** JSON. */
    notifyPrefs: Generated<string>;
    rolesVersion: Generated<number>;
    createdAt: string;
    deletedAt: string | null;
    /** The player that this record turned out to be. That one's own `sameAs` is always null. */
    sameAs: string | null;
    sameAsSince: string | null;
    /** The team that listed them, or the game that they walked on to, for a player with no account. */
    listedTeamId: string | null;
    walkOnGameId: string | null;
  };
  sessions: { id: string; userId: string; tokenHash: string; expiresAt: string };
  passwordResets: { userId: string; tokenHash: string; expiresAt: string };
  photos: { id: string; userId: string; image: Buffer };
};
