import { countOf, endpoints, explainRating, type Candidate } from "@flag-league/domain";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { useRead } from "@/api";
import { AppText, Avatar, EVEN_DIGITS, Icon, Loaded } from "@/components/ui";
import type { SlotQuery } from "../hooks";

function CountedGames({ userId, slot: { seasonId, matchDayId } }: { userId: string; slot: SlotQuery }) {
  return (
    <Loaded query={useRead(endpoints.playerStats, { params: { id: userId }, query: { seasonId } })}>
      {({ games }) =>
        games
          .filter((game) => !game.provisional && (!matchDayId || game.matchDayId === matchDayId))
          .map((game) => (
            <Pressable
              key={game.gameId}
              role="button"
              onPress={() => router.push(`/games/${game.gameId}`)}
              className="min-h-12 flex-row items-center gap-2 border-t border-white/10 py-2 active:opacity-60"
            >
              <View className="flex-1">
                <AppText variant="label">
                  Day {game.matchDayNumber}: {game.teamName} {game.pointsFor}–{game.pointsAgainst}{" "}
                  {game.opponentName}
                </AppText>
                <AppText variant="caption" ink="muted">
                  {explainRating(game)}
                </AppText>
              </View>
              <Icon name="forward" size={16} ink="muted" />
            </Pressable>
          ))
      }
    </Loaded>
  );
}

type CandidateRowProps = {
  candidate: Candidate;
  slot: SlotQuery;
  tieNotes: string[];
  isChosen: boolean;
  isOpen: boolean;
  onPress(): void;
};

export function CandidateRow({ candidate, slot, tieNotes, isChosen, isOpen, onPress }: CandidateRowProps) {
  const { userId, rank, displayName, photoUrl, rating, gamesPresent } = candidate;
  return (
    <View className={isChosen ? "bg-purple-700" : ""} testID="candidate">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={onPress}
        className="gap-1 px-4 py-3 active:bg-white/10"
      >
        <View className="flex-row items-center gap-3">
          <AppText variant="strong" ink={isChosen ? "gold" : "muted"} style={EVEN_DIGITS} className="min-w-5">
            {rank}
          </AppText>
          <Avatar name={displayName} photoUrl={photoUrl} />
          <View className="flex-1">
            <AppText variant="row">{displayName}</AppText>
            <AppText variant="caption" ink={isChosen ? "gold" : "muted"}>
              {countOf(gamesPresent, "game")}
              {isChosen && " · Selected"}
            </AppText>
          </View>
          <AppText variant="title" ink="gold" style={EVEN_DIGITS}>
            {rating}
          </AppText>
          <Icon name={isOpen ? "up" : "down"} size={16} ink="muted" />
        </View>
        {tieNotes.map((note) => (
          <AppText key={note} variant="caption" ink="action" className="pl-8">
            {note}
          </AppText>
        ))}
      </Pressable>
      {isOpen && (
        <View className="px-4 pb-1">
          <AppText variant="strong" className="pb-3">
            {explainRating(candidate)}
          </AppText>
          <CountedGames userId={userId} slot={slot} />
        </View>
      )}
    </View>
  );
}
