/** Every size past which a request is refused. Each is set well above real use. */
export const LIMITS = {
  nameLength: 80,
  reasonLength: 300,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 256,
  rosterSize: 100,
  fixturesPerMatchDay: 200,
  playsPerGame: 1000,
  actionsPerGame: 10_000,
  leaguesPerAdmin: 50,
  teamsPerCoach: 50,
  bodyBytes: 256 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 120_000_000,
  streamsPerUser: 20,
  streamsPerServer: 10_000,
} as const;
