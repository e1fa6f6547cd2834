import { EmptyState, Loaded, ShowMore } from "@/components/ui";
import { FixtureList } from "@/game";
import { useTeamSeason } from "../hooks";

export function TeamSchedule({ teamId, seasonId }: { teamId: string; seasonId: string }) {
  return (
    <Loaded query={useTeamSeason(teamId, seasonId)}>
      {({ games }) =>
        games.length > 0 ? (
          <ShowMore items={games} step={40}>
            {(shown) => <FixtureList games={shown} />}
          </ShowMore>
        ) : (
          <EmptyState
            icon="calendar"
            title="No games yet"
            text="They appear when the admin sets the match days."
          />
        )
      }
    </Loaded>
  );
}
