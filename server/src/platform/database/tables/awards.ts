import type { Category } from "@flag-league/domain";
import type { Flag } from "./flag";

export type AwardTables = {
  awards: {
    id: string;
    seasonId: string;
    number: number;
    matchDayId: string | null;
    category: Category;
    userId: string;
    rating: number;
    /** JSON. */
    chosenFrom: string;
    ratingNow: number;
    leaderChanged: Flag;
    awardedBy: string;
    awardedAt: string;
    revokedBy: string | null;
    revokedAt: string | null;
    revokeReason: string | null;
  };
};
