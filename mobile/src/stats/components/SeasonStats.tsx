import type { PlayerSeason } from "@flag-league/domain";
import { router } from "expo-router";
import { AwardCard, type useRowLimit } from "@/awards";
import { Chips, DataTable, EmptyState, Notice, Section, StatTiles } from "@/components/ui";
import { STAT_COLUMNS, STAT_KEY } from "@/game";
import { useUrlChoice } from "@/lib/url-state";
import { MEASURE_OPTIONS, tilesOf } from "../measures";
import { GameChart } from "./GameChart";

type SeasonStatsProps = {
  stats: PlayerSeason;
  /** Whether the reader can open the season's games and awards. */
  readable: boolean;
  rows: ReturnType<typeof useRowLimit>;
};

function ByGame({ stats: { games, gameCount }, readable, rows }: SeasonStatsProps) {
  const [measure = "rating", setMeasure] = useUrlChoice("stat", MEASURE_OPTIONS);
  return (
    <>
      <Section
        title="Charts"
        note={games.length < gameCount ? `The latest ${games.length} of ${gameCount} games.` : undefined}
      >
        <Chips
          label="Stat to chart"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
          scrolls
        />
        <GameChart games={games} measure={measure} />
      </Section>
      <Section title="Games" note={STAT_KEY}>
        <DataTable
          label="Stats by game"
          nameHeading="Against"
          columns={STAT_COLUMNS}
          rows={games.slice(-rows.limit).reverse()}
          keyOf={({ gameId }) => gameId}
          nameOf={({ opponentName }) => opponentName}
          detailOf={(game) =>
            `Day ${game.matchDayNumber} · ${game.pointsFor}–${game.pointsAgainst}${game.provisional ? " · Provisional" : ""}`
          }
          onPress={readable ? ({ gameId }) => router.push(`/games/${gameId}`) : undefined}
        />
        {rows.more(gameCount)}
      </Section>
    </>
  );
}

export function SeasonStats(props: SeasonStatsProps) {
  const {
    stats: { totals, games, awards },
    readable,
  } = props;
  return (
    <>
      {!readable && (
        <Notice text="You are no longer in this league. Your stats stay here, but its games and tables are for its members." />
      )}
      {awards.map((award) => (
        <AwardCard key={award.id} award={award} leadsTo={readable ? ["explanation"] : []} />
      ))}
      <Section title="Season totals" note="From final games in which the player was present.">
        <StatTiles
          tiles={[
            { label: "Rating", value: totals.rating },
            { label: "Games", value: totals.gamesPresent },
            ...tilesOf(totals),
          ]}
        />
      </Section>
      {games.length > 0 ? (
        <ByGame {...props} />
      ) : (
        <EmptyState icon="chart" title="No games yet" text="Charts appear after the first game." />
      )}
    </>
  );
}
