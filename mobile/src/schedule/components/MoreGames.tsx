import { Button } from "@/components/ui";

type MoreGamesProps = { games: readonly unknown[]; total: number; onPress(): void };

/** Under a list that has loaded only its first games. */
export function MoreGames({ games, total, onPress }: MoreGamesProps) {
  const hidden = total - games.length;
  return (
    hidden > 0 && <Button label={`Show more (${hidden})`} variant="quiet" size="small" onPress={onPress} />
  );
}
