import type { FeedItem } from "@flag-league/domain";
import { View } from "react-native";
import { ListCard, ListRow } from "@/components/ui";
import { showDayAndTime, showShortDay } from "@/lib/dates";
import { openNews } from "../destination";
import { NEWS_TYPES } from "../news-types";
import { inOneLine, kickoffLine } from "../wording";

/** Beside a kickoff, a second time of day could be taken for it. */
function detailOf(item: FeedItem): string {
  const { leagueName, createdAt } = item;
  return item.kickoff
    ? `${kickoffLine(item)}\n${inOneLine(leagueName, `Posted ${showShortDay(createdAt)}`)}`
    : inOneLine(leagueName, `Posted ${showDayAndTime(createdAt)}`);
}

const UnreadDot = () => (
  <View role="img" aria-label="Unread" className="-mx-1 h-3 w-3 rounded-full bg-gold-400" />
);

export type NewsListProps = { items: readonly FeedItem[]; unreadIds?: readonly string[] };

export function NewsList({ items, unreadIds }: NewsListProps) {
  return (
    <ListCard>
      {items.map((item) => (
        <ListRow
          key={item.id}
          icon={NEWS_TYPES[item.type].icon}
          title={item.text}
          detail={detailOf(item)}
          trailing={unreadIds?.includes(item.id) && <UnreadDot />}
          onPress={() => openNews(item)}
        />
      ))}
    </ListCard>
  );
}
