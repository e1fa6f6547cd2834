export type TeamTables = {
  teams: { id: string; name: string; createdAt: string };
  teamCoaches: { teamId: string; userId: string };
  rosterEntries: {
    teamId: string;
    userId: string;
    jersey: number;
    status: "active" | "removed";
    joinedAt: string;
  };
  /** Each time on a roster that has ended. An active entry's own spell runs from its `joinedAt`. */
  pastSpells: { teamId: string; userId: string; joinedAt: string; leftAt: string };
};
