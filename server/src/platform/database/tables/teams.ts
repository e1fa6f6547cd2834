import type { Generated } from "kysely";
import type { Flag } from "./flag";

export type TeamTables = {
  teams: { id: string; name: string; createdAt: string; linkCode: string | null };
  teamCoaches: { teamId: string; userId: string };
  rosterEntries: {
    teamId: string;
    userId: string;
    jersey: number;
    status: "active" | "removed";
    joinedAt: string;
    /** They left by themselves, so nobody else can put them back. */
    leftByChoice: Generated<Flag>;
  };
  /** Each time on a roster that has ended. An active entry's own spell runs from its `joinedAt`. */
  pastSpells: {
    teamId: string;
    userId: string;
    joinedAt: string;
    leftAt: string;
    /** The joined player that this spell came from. It goes if they are parted. */
    copiedFrom: string | null;
  };
  rosterRequests: {
    id: string;
    teamId: string;
    userId: string;
    status: "pending" | "approved" | "rejected";
    sameAs: string | null;
    askedAt: string;
  };
  /** Each "this player is that one" that stands, with what its undo needs. */
  playerJoins: {
    firstId: string;
    /** As chosen. If they have been joined to another since, `users.sameAs` has the end of the chain. */
    secondId: string;
    teamId: string;
    /** The order among the team's joins. */
    number: number;
    joinedAt: string;
    /** JSON: both roster entries as they were. A walk-on has none. */
    places: string | null;
  };
};
