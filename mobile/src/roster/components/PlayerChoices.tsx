import type { TeamPlayer } from "@flag-league/domain";
import { ListCard, ListRow, Section, ShowMore } from "@/components/ui";
import { JerseyTile } from "./JerseyTile";

type PlayerChoicesProps = {
  title: string;
  players: readonly TeamPlayer[];
  /** How many show before "Show more". */
  step?: number;
  onPick(player: TeamPlayer): void;
};

export function PlayerChoices({ title, players, step = 3, onPick }: PlayerChoicesProps) {
  if (players.length === 0) return null;
  return (
    <Section title={title}>
      <ShowMore items={players} step={step}>
        {(shown) => (
          <ListCard>
            {shown.map((player) => (
              <ListRow
                key={player.userId}
                leading={<JerseyTile jersey={player.jersey} />}
                title={player.displayName}
                detail={player.hasAccount ? "Has an account" : undefined}
                onPress={() => onPick(player)}
              />
            ))}
          </ListCard>
        )}
      </ShowMore>
    </Section>
  );
}
