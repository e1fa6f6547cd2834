import type { Category, Gender, Merit, RatedStats } from "@flag-league/domain";
import type { Generated } from "kysely";

export type AwardTables = {
  awards: {
    id: string;
    seasonId: string;
    number: number;
    matchDayId: string | null;
    category: Category;
    userId: string;
    rating: number;
    /** These two are JSON. */
    chosenFrom: string;
    changes: Generated<string>;
    awardedBy: string;
    awardedAt: string;
    revokedBy: string | null;
    revokedAt: string | null;
    revokeReason: string | null;
  };
  /** One row for each id that was checked in. Of a joined player's rows, the earliest counts. */
  seasonCategories: {
    seasonId: string;
    userId: string;
    gender: Gender;
    /** Whose profile it was read from. */
    profileId: string;
    /** Empty where an admin adopted it, so that it comes first. */
    fixedAt: string;
  };
  /** `gamePlayers` added up over a season's final games, with the team and shirt of the latest. */
  seasonTotals: RatedStats &
    Merit & { seasonId: string; userId: string; firstTapAt: string | null; teamId: string; jersey: number };
};
