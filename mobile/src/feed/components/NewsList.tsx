import type { FeedItem } from "@flag-league/domain";
import { View } from "react-native";
import { ListCard, ListRow } from "@/components/ui";
import { showDayAndTime, showShortDay } from "@/lib/dates";
import { openNews } from "../destination";
import { NEWS_TYPES } from "../news-types";
import { kickoffLine } from "../wording";

function detailOf(item: FeedItem, inOneLeague?: boolean): string {
  // Beside a kickoff, a second time of day could be taken for it.
  const posted = (item.kickoff ? showShortDay : showDayAndTime)(item.createdAt);
  const isLeagueKnown = inOneLeague || item.text.includes(item.leagueName ?? "");
  return [kickoffLine(item), !isLeagueKnown && item.leagueName, `Posted ${posted}`]
    .filter(Boolean)
    .join("\n");
}

const UnreadDot = () => (
  <View role="img" aria-label="Unread" className="-mx-1 h-3 w-3 rounded-full bg-gold-400" />
);

export type NewsListProps = {
  items: readonly FeedItem[];
  unreadIds?: readonly string[];
  /** On a league's own page, its name is in the title. */
  inOneLeague?: boolean;
};

export function NewsList({ items, unreadIds, inOneLeague }: NewsListProps) {
  return (
    <ListCard>
      {items.map((item) => (
        <ListRow
          key={item.id}
          icon={NEWS_TYPES[item.type].icon}
          title={item.text}
          detail={detailOf(item, inOneLeague)}
          trailing={unreadIds?.includes(item.id) && <UnreadDot />}
          onPress={() => openNews(item)}
        />
      ))}
    </ListCard>
  );
}
