import { shirtAndName, unnamedWalkOn, type Attendee, type CheckInRow } from "@flag-league/domain";
import { memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { AppText, Choosable, Touchable } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import type { Team } from "../sides";

const ROOMY_COLUMNS = 6;

type Player = Attendee & Partial<CheckInRow>;

type JerseyProps = Pick<Team, "side" | "name"> & {
  player: Player;
  /** It ticks the player present or absent, where otherwise it picks them. */
  checksIn?: boolean;
  /** Where players are found by name, their last name shows too. */
  byName?: boolean;
  onPick(player: Attendee): void;
};

function captionOf({ displayName, jersey, joinedSince, hasLeft }: Player, inFull: boolean): string[] {
  if (displayName === unnamedWalkOn(jersey)) return ["Walk-on"];
  const [first = "", ...rest] = displayName.split(" ");
  const second = joinedSince ? "(new)" : hasLeft ? "(left)" : rest.at(-1);
  return inFull && second ? [first, second] : [first];
}

const Jersey = memo(function Jersey({ side, name, player, checksIn, byName = false, onPick }: JerseyProps) {
  const { fill, onFill } = SIDE_COLOURS[side];
  const ink = player.present ? onFill : "plain";
  const look = player.present
    ? fill
    : "border border-dashed border-night-muted bg-night-card active:bg-white/20";
  const control = {
    "aria-label": `${shirtAndName(player)}, ${name}`,
    onPress: () => onPick(player),
    className: `flex-1 items-center justify-center overflow-hidden rounded-xl ${look}`,
  };
  const face = (
    <>
      <AppText variant={byName ? "strong" : "heading"} ink={ink} allowFontScaling={false}>
        {`#${player.jersey}`}
      </AppText>
      {captionOf(player, byName).map((line, place) => (
        <AppText
          key={place}
          variant="caption"
          ink={ink}
          allowFontScaling={false}
          numberOfLines={1}
          className="-mt-0.5 max-w-full px-px"
        >
          {line}
        </AppText>
      ))}
    </>
  );
  return checksIn ? (
    <Choosable role="checkbox" aria-checked={player.present} {...control}>
      {face}
    </Choosable>
  ) : (
    <Touchable role="button" instant {...control}>
      {face}
    </Touchable>
  );
});

type JerseyGridProps = Pick<JerseyProps, "checksIn" | "byName" | "onPick"> & {
  team: Team;
  players: readonly Player[];
  mostColumns: number;
  /** A player whose place stays empty, so that the others are where they always are. */
  leftOut?: string;
};

export function JerseyGrid({ team, players, mostColumns, leftOut, onPick, ...look }: JerseyGridProps) {
  // A large team closes up before it takes a third row.
  const columns = Math.min(mostColumns, Math.max(ROOMY_COLUMNS, Math.ceil(players.length / 2)));
  const gap = columns > ROOMY_COLUMNS ? "gap-0.5" : "gap-1";
  const jersey = { side: team.side, name: team.name, ...look, onPick: useLatestCallback(onPick) };
  return (
    <View className="flex-1 justify-end gap-1">
      {Array.from({ length: Math.ceil(players.length / columns) }, (_, row) => (
        <View key={row} className={`max-h-20 min-h-12 flex-1 flex-row ${gap}`}>
          {Array.from({ length: columns }, (_unused, column) => {
            const player = players[row * columns + column];
            // Keyed by place, so that one team's jerseys turn into the other's without being drawn anew.
            return player && player.userId !== leftOut ? (
              <Jersey key={column} player={player} {...jersey} />
            ) : (
              <View key={column} className="flex-1" />
            );
          })}
        </View>
      ))}
    </View>
  );
}

/** Grids side by side. They are all that scrolls, and only for more players than the screen holds. */
export function JerseyArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow flex-row gap-2" testID="jersey-grid">
      {children}
    </ScrollView>
  );
}
