import { View } from "react-native";
import { EmptyState, Loaded, ShowMore } from "@/components/ui";
import { useAwards } from "../hooks";
import { AwardCard } from "./AwardCard";

export function AwardHistory({ seasonId, revocable }: { seasonId: string; revocable?: boolean }) {
  return (
    <Loaded query={useAwards(seasonId)}>
      {({ awards }) =>
        awards.length === 0 ? (
          <EmptyState
            icon="award"
            title="No awards yet"
            text="An admin gives each match day’s MVPs once its games are settled."
          />
        ) : (
          <View className="gap-3">
            <ShowMore items={awards}>
              {(shown) =>
                shown.map((award) => <AwardCard key={award.id} award={award} revocable={revocable} />)
              }
            </ShowMore>
          </View>
        )
      }
    </Loaded>
  );
}
