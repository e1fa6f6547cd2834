import type { Play, Sheet } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Card, EmptyState, EVEN_DIGITS, ShowMore } from "@/components/ui";
import { PlayText } from "./PlayText";

/** Newest first, each scoring play with the score that it made. */
function entriesOf({ plays, homeTeamId }: Sheet): { play: Play; isHome: boolean; score?: string }[] {
  const points = { home: 0, away: 0 };
  const entries = plays.map((play) => {
    const isHome = play.teamId === homeTeamId;
    if (play.undone || play.points === 0) return { play, isHome };
    points[isHome ? "home" : "away"] += play.points;
    return { play, isHome, score: `${points.home}–${points.away}` };
  });
  return entries.reverse();
}

export function PlayTimeline({ sheet }: { sheet: Sheet }) {
  if (sheet.plays.length === 0)
    return (
      <EmptyState icon="list" title="No plays yet" text="Each play appears here as the referee records it." />
    );
  return (
    <ShowMore items={entriesOf(sheet)} step={40}>
      {(entries) => (
        <Card>
          <View role="list" aria-label="Plays, newest first">
            {entries.map(({ play, isHome, score }) => (
              <View key={play.clientId} role="listitem" className="flex-row gap-2">
                <View className="flex-1 flex-row py-2">
                  {isHome && <PlayText sheet={sheet} play={play} alignRight />}
                </View>
                <View className="w-14 items-center justify-center">
                  <View className="absolute h-full w-px bg-white/10" />
                  {score ? (
                    <View className="rounded-full bg-gold-400 px-2 py-0.5">
                      <AppText variant="column" ink="onGold" style={EVEN_DIGITS}>
                        {score}
                      </AppText>
                    </View>
                  ) : (
                    <View className="h-2 w-2 rounded-full bg-night-muted" />
                  )}
                </View>
                <View className="flex-1 flex-row py-2">
                  {!isHome && <PlayText sheet={sheet} play={play} />}
                </View>
              </View>
            ))}
          </View>
        </Card>
      )}
    </ShowMore>
  );
}
