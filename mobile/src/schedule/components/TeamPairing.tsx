import { countOf } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { Button, FieldFrame, ShowMore, type Option } from "@/components/ui";
import type { FixtureDraft } from "../match-day-draft";

const TEAMS_AT_FIRST = 16;

type TeamPairingProps = {
  teams: readonly Option[];
  fixtures: readonly FixtureDraft[];
  onPair(homeTeamId: string, awayTeamId: string): void;
};

/** Two taps add a fixture. It stands above the list, so the teams stay under the finger as the list grows. */
export function TeamPairing({ teams, fixtures, onPair }: TeamPairingProps) {
  const [home, setHome] = useState<Option>();
  const playing = new Set(fixtures.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
  const idle = teams.filter(({ value }) => !playing.has(value)).length;

  function choose(team: Option): void {
    if (home && home.value !== team.value) onPair(home.value, team.value);
    setHome(home ? undefined : team);
  }

  function lookOf({ value, label }: Option) {
    if (value === home?.value) return { variant: "gold", "aria-label": `${label} at home, chosen` } as const;
    const variant = playing.has(value) ? "quiet" : "primary";
    return { variant, "aria-label": `${label} ${home ? "away" : "at home"}` } as const;
  }

  return (
    <FieldFrame
      label={home ? "Now tap the away team" : "To add a fixture, tap the home team"}
      hint={`${countOf(fixtures.length, "fixture")} · ${idle > 0 ? `${countOf(idle, "team")} without a game` : "Every team has a game"}`}
      className="lg:flex-1"
    >
      <ShowMore items={teams} step={TEAMS_AT_FIRST} variant="link">
        {(shown) => (
          <View className="flex-row flex-wrap gap-2">
            {shown.map((team) => (
              <Button
                key={team.value}
                label={team.label}
                size="small"
                className="min-w-16 max-w-full"
                {...lookOf(team)}
                onPress={() => choose(team)}
              />
            ))}
          </View>
        )}
      </ShowMore>
    </FieldFrame>
  );
}
