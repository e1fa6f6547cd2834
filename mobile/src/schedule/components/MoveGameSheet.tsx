import { BOOKED_STATES, fixtureTitle, type ListedGame, type NumberedDay } from "@flag-league/domain";
import { useState } from "react";
import { BottomSheet, ListCard, ListRow, Loaded, Notice } from "@/components/ui";
import { STATE_LABELS } from "@/game";
import { showDayAndTime } from "@/lib/dates";
import { useGames } from "../hooks";
import { DayChips } from "./DayChips";
import { MoreGames } from "./MoreGames";

const ALL_DAYS = { value: "", label: "All days" };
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
  const [from, setFrom] = useState(ALL_DAYS.value);
  const choice = { seasonId, exceptDayId: dayId, matchDayId: from || undefined, states: BOOKED_STATES };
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
      {days.length > 1 && <DayChips days={days} first={ALL_DAYS} value={from} onChange={setFrom} />}
      <Loaded query={query}>
        {(page) => {
          const rows = page.games.filter(({ id }) => !takenIds.includes(id)).map(rowOf);
          return (
            <>
              {rows.length > 0 ? <ListCard>{rows}</ListCard> : <Notice text="No games to move from here." />}
              <MoreGames {...page} onPress={showMore} />
            </>
          );
        }}
      </Loaded>
    </BottomSheet>
  );
}
