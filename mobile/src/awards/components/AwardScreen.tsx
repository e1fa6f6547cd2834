import { awardTitle, countOf, endpoints, type AwardExplanation } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead } from "@/api";
import {
  AppText,
  Button,
  Card,
  DataTable,
  Loaded,
  Notice,
  Page,
  Section,
  type Column,
} from "@/components/ui";
import { describePlace, LIST_ORDER, winnerTiesOf } from "../explain";
import { AwardCard } from "./AwardCard";
import { RatingSum } from "./RatingSum";

const RATING: Column<{ rating: number }> = {
  heading: "Rating",
  deciding: true,
  cell: ({ rating }) => rating,
};

const OLD_AWARD = "This award was given before the app kept each list's figures.";
const CAVEATS: Record<AwardExplanation["figures"], string | undefined> = {
  kept: undefined,
  recounted: `${OLD_AWARD} Those below are counted from its games as they stand now.`,
  lost: `${OLD_AWARD} Its games have changed since, so they cannot be worked out again.`,
};

function Explanation(explanation: AwardExplanation) {
  const { award, season, stats, rows, holders, figures } = explanation;
  const caveat = CAVEATS[figures];
  const openPlayer = ({ userId }: { userId: string }) =>
    router.push(`/players/${userId}?seasonId=${award.seasonId}`);
  return (
    <>
      <AwardCard award={award} leadsTo={["player"]} />
      {caveat && <Notice text={caveat} />}
      <Section title="Why this player">
        <Card>
          <AppText>{describePlace(explanation)}</AppText>
          {winnerTiesOf(rows).map((tie, index) => (
            <AppText key={index} ink="action">
              {tie}.
            </AppText>
          ))}
          {holders.length > 0 && (
            <AppText>
              {countOf(holders.length, "player")} rated higher but already held an award, and a player can win
              only one a season.
            </AppText>
          )}
        </Card>
        {stats && <RatingSum stats={stats} />}
      </Section>
      {rows.length > 0 && (
        <Section
          title="The list as it stood"
          note={`Its top, and the places around the winner. ${LIST_ORDER}`}
        >
          <DataTable
            label="The list as it stood"
            nameHeading="Player"
            columns={[{ heading: "Games", cell: (row) => row.gamesPresent }, RATING]}
            rows={rows}
            keyOf={(_, index) => String(index)}
            placeOf={({ rank }) => rank}
            nameOf={({ displayName }) => displayName}
            markOf={({ isWinner }) => (isWinner ? "Chosen" : undefined)}
            onPress={openPlayer}
          />
        </Section>
      )}
      {holders.length > 0 && (
        <Section title="Rated higher, with an award already">
          <DataTable
            label="Rated higher, with an award already"
            nameHeading="Player"
            columns={[RATING]}
            rows={holders}
            keyOf={(holder) => holder.award.id}
            nameOf={({ displayName }) => displayName}
            markOf={(holder) => awardTitle(holder.award.category, holder.award.matchDayNumber)}
            onPress={openPlayer}
          />
        </Section>
      )}
      <Button
        label="See the season's leaders"
        variant="quiet"
        icon="leaders"
        onPress={() => router.push(`/leagues/${season.leagueId}?season=${award.seasonId}&tab=leaders`)}
      />
    </>
  );
}

export function AwardScreen({ id }: { id: string }) {
  const explanation = useRead(endpoints.awardExplanation, { params: { id } });
  const season = explanation.data?.season;
  return (
    <Page title="Award" subtitle={season && `${season.leagueName} · ${season.name}`}>
      <Loaded query={explanation}>{(loaded) => <Explanation {...loaded} />}</Loaded>
    </Page>
  );
}
