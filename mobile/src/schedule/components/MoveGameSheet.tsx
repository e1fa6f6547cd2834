import {
  BOOKED_STATES,
  fixtureTitle,
  RECORDABLE_STATES,
  type ListedGame,
  type NumberedDay,
} from "@flag-league/domain";
import { useState } from "react";
import { BottomSheet, ListCard, ListRow, Loaded, Notice } from "@/components/ui";
import { STATE_LABELS } from "@/game";
import { showDayAndTime } from "@/lib/dates";
import { useGames } from "../hooks";
import { DayChips } from "./DayChips";
import { MoreGames } from "./MoreGames";

/** These are what is mostly moved, and late in a season the played games would bury them. */
const STILL_TO_PLAY = { value: "", label: "Still to play" };
const GAMES_AT_FIRST = 12;

type MoveGameSheetProps = {
  seasonId: string;
  dayId: string;
  days: readonly NumberedDay[];
  /** The games that the editor lists already. */
  takenIds: readonly string[];
  onPick(game: ListedGame): void;
  onClose(): void;
};

export function MoveGameSheet({ seasonId, dayId, days, takenIds, onPick, onClose }: MoveGameSheetProps) {
  const [from, setFrom] = useState(STILL_TO_PLAY.value);
  const states = from ? BOOKED_STATES : RECORDABLE_STATES;
  const choice = { seasonId, exceptDayId: dayId, matchDayId: from || undefined, states };
  const { query, showMore } = useGames(choice, GAMES_AT_FIRST);
  const rowOf = (game: ListedGame) => (
    <ListRow
      key={game.id}
      title={`Day ${game.matchDayNumber}: ${fixtureTitle(game)}`}
      detail={`${STATE_LABELS[game.state]} · ${showDayAndTime(game.startsAt)} · ${game.field}`}
      onPress={() => {
        onClose();
        onPick(game);
      }}
    />
  );
  return (
    <BottomSheet title="Move a game here" onClose={onClose}>
      <DayChips days={days} first={STILL_TO_PLAY} value={from} onChange={setFrom} />
      <Loaded query={query}>
        {(page) => {
          const rows = page.games.filter(({ id }) => !takenIds.includes(id)).map(rowOf);
          return (
            <>
              {rows.length > 0 ? (
                <ListCard>{rows}</ListCard>
              ) : (
                <Notice
                  text={
                    from
                      ? "No games to move from here."
                      : "No other day has a game still to play. Choose a day to see its played games."
                  }
                />
              )}
              <MoreGames {...page} onPress={showMore} />
            </>
          );
        }}
      </Loaded>
    </BottomSheet>
  );
}
