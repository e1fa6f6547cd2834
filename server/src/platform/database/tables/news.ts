import type { NotificationType, RefKind } from "@flag-league/domain";
import type { Generated } from "kysely";
import type { Flag } from "./flag";

type NewsColumns = {
  id: Generated<number>;
  type: NotificationType;
  /** The person whose present name goes in front of `text`, so that a deleted account's name is gone here too. */
  subjectId: string | null;
  text: string;
  refKind: RefKind;
  refId: string;
  leagueId: string | null;
  seasonId: string | null;
  matchDayId: string | null;
  kickoff: string | null;
  createdAt: string;
};

export type NewsTables = {
  feedItems: NewsColumns;
  notifications: NewsColumns & { userId: string; unread: Generated<Flag> };
};
