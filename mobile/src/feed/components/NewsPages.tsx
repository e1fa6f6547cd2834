import type { FeedPage } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { Button, EmptyState, Loaded } from "@/components/ui";
import { feedPages } from "../pages";
import { NewsList, type NewsListProps } from "./NewsList";

type NewsPagesProps = Omit<NewsListProps, "items"> & {
  news: UseInfiniteQueryResult<InfiniteData<FeedPage>>;
  emptyText: string;
};

export function NewsPages({ news, emptyText, ...list }: NewsPagesProps) {
  return (
    <Loaded query={news}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return <EmptyState icon="bell" title="Nothing yet" text={emptyText} />;
        return (
          <>
            <NewsList items={items} {...list} />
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

export function PagedNews({ leagueId }: { leagueId: string }) {
  const news = useInfiniteQuery({ ...feedPages(leagueId), subscribed: useIsFocused() });
  return <NewsPages news={news} inOneLeague emptyText="Results, awards and schedule changes appear here." />;
}
