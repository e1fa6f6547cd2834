import { endpoints } from "@flag-league/domain";
import { View } from "react-native";
import { useRead } from "@/api";
import { EmptyState, Loaded } from "@/components/ui";
import { useRowLimit } from "../use-row-limit";
import { AwardCard } from "./AwardCard";

export function AwardHistory({ seasonId, revocable }: { seasonId: string; revocable?: boolean }) {
  const { limit, options, more } = useRowLimit(5, seasonId);
  // One extra tells whether there are more.
  const history = useRead(endpoints.awards, { query: { seasonId, limit: limit + 1 } }, options);
  return (
    <Loaded query={history}>
      {({ awards }) =>
        awards.length === 0 ? (
          <EmptyState
            icon="award"
            title="No awards yet"
            text="An admin gives each match day’s MVPs once its games are settled."
          />
        ) : (
          <View className="gap-3">
            {awards.slice(0, limit).map((award) => (
              <AwardCard key={award.id} award={award} revocable={revocable} />
            ))}
            {awards.length > limit && more()}
          </View>
        )
      }
    </Loaded>
  );
}
