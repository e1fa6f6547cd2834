import { STAT_NAMES, STAT_RULES, type PlayerGameLine } from "@flag-league/domain";
import { router } from "expo-router";
import { AwardCard } from "@/awards";
import { Chips, DataTable, EmptyState, Loaded, Section, StatTiles } from "@/components/ui";
import { STAT_COLUMNS, STAT_KEY } from "@/game";
import { useUrlChoice } from "@/lib/url-state";
import { palette } from "@/theme";
import { usePlayerStats } from "../hooks";
import { GameChart } from "./GameChart";

const STAT_OPTIONS = STAT_NAMES.map((name) => ({ value: name, label: STAT_RULES[name].title }));

function ByGame({ games }: { games: PlayerGameLine[] }) {
  const [stat = "td", setStat] = useUrlChoice("stat", STAT_OPTIONS);
  return (
    <>
      <Section title="Charts">
        <GameChart
          title="Rating by game"
          games={games}
          valueOf={(game) => game.rating}
          colour={palette.gold[400]}
        />
        <Chips label="Stat to chart" options={STAT_OPTIONS} value={stat} onChange={setStat} scrolls />
        <GameChart
          title={`${STAT_RULES[stat].title} by game`}
          games={games}
          valueOf={(game) => game[stat]}
          colour={palette.purple[200]}
        />
      </Section>
      <Section title="Games" note={STAT_KEY}>
        <DataTable
          label="Stats by game"
          nameHeading="Against"
          columns={STAT_COLUMNS}
          rows={games}
          keyOf={({ gameId }) => gameId}
          nameOf={({ opponentName }) => opponentName}
          detailOf={(game) =>
            `Day ${game.matchDayNumber} · ${game.pointsFor}–${game.pointsAgainst}${game.provisional ? "\nProvisional" : ""}`
          }
          onPress={({ gameId }) => router.push(`/games/${gameId}`)}
        />
      </Section>
    </>
  );
}

export function SeasonStats({ userId, seasonId }: { userId: string; seasonId: string }) {
  return (
    <Loaded query={usePlayerStats(userId, seasonId)}>
      {({ totals, games, awards }) => (
        <>
          {awards.map((award) => (
            <AwardCard key={award.id} award={award} />
          ))}
          <Section title="Season totals" note="From final games in which the player was present.">
            <StatTiles
              tiles={[
                { label: "Rating", value: totals.rating },
                { label: "Games", value: totals.gamesPresent },
                ...STAT_NAMES.map((name) => ({ label: STAT_RULES[name].title, value: totals[name] })),
              ]}
            />
          </Section>
          {games.length > 0 ? (
            <ByGame games={games} />
          ) : (
            <EmptyState icon="chart" title="No games yet" text="Charts appear after the first game." />
          )}
        </>
      )}
    </Loaded>
  );
}
