/**
 * The kinds of thing that can change. A read lists those it shows, a write those it changes, and a live event
 * names one, so the app reloads only what is out of date.
 */
export const TOPICS = [
  /** A user's own profile and settings. */
  "profile",
  /** A league's settings, admins, join code and list of seasons. */
  "league",
  /** A season's status. */
  "season",
  /** Which teams are in a season, or have asked to be. */
  "registrations",
  "referees",
  /** A team's name, coaches, players, walk-ons, link and requests to join. */
  "roster",
  "invites",
  /** Match days and fixtures. A game's score and state come with its own events. */
  "schedule",
  /** What finished games add up to: tables, stats and attendance. */
  "results",
  "awards",
  "feed",
  "notifications",
] as const;

export type Topic = (typeof TOPICS)[number];
