/** Past these the oldest make way, since it is the newest that says when and where to play. */
export const NEWS_KEPT = {
  /** Of each type, for one person from one league. */
  notifications: 50,
  /** Schedule changes in one season's feed. */
  feedItems: 1000,
} as const;
