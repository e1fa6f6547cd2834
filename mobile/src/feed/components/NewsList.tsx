import type { FeedItem, NotificationType } from "@flag-league/domain";
import { router } from "expo-router";
import { Button, EmptyState, ListCard, ListRow, Loaded, type IconName } from "@/components/ui";
import { showDayAndTime } from "@/lib/dates";
import { destinationOf } from "../destination";
import { useNewsPages } from "../hooks";

export const NEWS_TYPES: Record<NotificationType, { icon: IconName; label: string }> = {
  invite: { icon: "invite", label: "Invites" },
  registrationRequest: { icon: "team", label: "Registration requests" },
  registrationDecision: { icon: "done", label: "Registration decisions" },
  reminder: { icon: "clock", label: "Game reminders" },
  result: { icon: "referee", label: "Final results" },
  award: { icon: "award", label: "Awards" },
  scheduleChange: { icon: "calendar", label: "Schedule changes" },
  sheet: { icon: "list", label: "Game sheets and no-shows" },
  rosterRequest: { icon: "people", label: "Requests to join and walk-ons" },
  role: { icon: "key", label: "Changes to my roles" },
};

export function NewsList({ items }: { items: readonly FeedItem[] }) {
  return (
    <ListCard>
      {items.map((item) => (
        <ListRow
          key={item.id}
          icon={NEWS_TYPES[item.type].icon}
          title={item.text}
          detail={item.kickoff ? `Kickoff ${showDayAndTime(item.kickoff)}` : showDayAndTime(item.createdAt)}
          onPress={() => router.push(destinationOf(item))}
        />
      ))}
    </ListCard>
  );
}

export function PagedNews({ leagueId }: { leagueId?: string }) {
  const news = useNewsPages(leagueId);
  const text = leagueId
    ? "Results, awards and schedule changes appear here."
    : "Invites, reminders and results for you appear here.";
  return (
    <Loaded query={news}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return <EmptyState icon="bell" title="Nothing yet" text={text} />;
        return (
          <>
            <NewsList items={items} />
            {news.hasNextPage && (
              <Button
                label="Show older"
                variant="quiet"
                busy={news.isFetchingNextPage}
                onPress={() => void news.fetchNextPage()}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
