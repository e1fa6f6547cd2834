import { countOf, endpoints, explainRating, type Candidate } from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { useRead } from "@/api";
import { AppText, Choosable, EVEN_DIGITS, Icon, Loaded, Touchable } from "@/components/ui";
import { classes } from "@/lib/classes";
import type { SlotQuery } from "../hooks";

function CountedGames({ userId, slot: { seasonId, matchDayId } }: { userId: string; slot: SlotQuery }) {
  return (
    <Loaded query={useRead(endpoints.playerStats, { params: { id: userId }, query: { seasonId } })}>
      {({ games }) =>
        games
          .filter((game) => !game.provisional && (!matchDayId || game.matchDayId === matchDayId))
          .map((game) => (
            <Touchable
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
            </Touchable>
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
  onToggle(): void;
  onChoose?(): void;
};

/** The circle chooses the player. The rest of the row opens their arithmetic, and chooses nobody. */
export function CandidateRow({
  candidate,
  slot,
  tieNotes,
  isChosen,
  isOpen,
  onToggle,
  onChoose,
}: CandidateRowProps) {
  const { userId, rank, displayName, jersey, teamName, rating, gamesPresent } = candidate;
  return (
    <View className={classes("flex-row flex-wrap", isChosen && "bg-purple-700")} testID="candidate">
      {onChoose && (
        <Choosable
          role="radio"
          aria-label={`Choose ${displayName}`}
          aria-checked={isChosen}
          onPress={onChoose}
          className="w-12 items-center justify-center active:bg-white/10"
        >
          <View
            className={classes(
              "h-6 w-6 rounded-full",
              isChosen ? "border-[7px] border-gold-400" : "border-2 border-night-muted",
            )}
          />
        </Choosable>
      )}
      <Touchable
        role="button"
        aria-expanded={isOpen}
        onPress={onToggle}
        className={classes(
          "flex-1 flex-row items-center gap-2 py-3 pr-3 active:bg-white/10",
          !onChoose && "pl-4",
        )}
      >
        <AppText variant="strong" ink={isChosen ? "gold" : "muted"} style={EVEN_DIGITS} className="min-w-5">
          {rank}
        </AppText>
        <View className="flex-1">
          <AppText variant="row">{displayName}</AppText>
          <AppText variant="caption" ink="muted">
            {`#${jersey} · ${teamName} · ${countOf(gamesPresent, "game")}`}
          </AppText>
        </View>
        <AppText variant="title" ink="gold" style={EVEN_DIGITS}>
          {rating}
        </AppText>
        <Icon name={isOpen ? "up" : "down"} size={16} ink="muted" />
      </Touchable>
      {tieNotes.length > 0 && (
        <AppText
          variant="caption"
          ink="action"
          className={classes("w-full pb-3 pr-4", onChoose ? "pl-12" : "pl-4")}
        >
          {tieNotes.join("\n")}
        </AppText>
      )}
      {isOpen && (
        <View className="w-full px-4 pb-1">
          <AppText variant="strong" className="pb-3">
            {explainRating(candidate)}
          </AppText>
          <CountedGames userId={userId} slot={slot} />
        </View>
      )}
    </View>
  );
}
