export const ROSTER_LIMITS = {
  /** Every player that a team has ever listed, former and joined ones too. */
  listedPerTeam: 500,
  pastedCharacters: 20_000,
  waitingRequestsPerTeam: 100,
  waitingRequestsPerUser: 20,
  /** After this many a person can ask again only through a new link. */
  refusalsPerLink: 3,
} as const;
