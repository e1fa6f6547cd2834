import { PLAY_RULES, sidesOf, type Attendee, type Side } from "@flag-league/domain";
import { Pressable, ScrollView, View } from "react-native";
import { AppText, Button } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import { PAD, type Picking, type ViewProps } from "../views";

const COLUMNS = 3;

const inRows = <Item,>(items: Item[]): (Item | undefined)[][] =>
  Array.from({ length: Math.ceil(items.length / COLUMNS) }, (_, row) =>
    Array.from({ length: COLUMNS }, (__, column) => items[row * COLUMNS + column]),
  );

type JerseyProps = { side: Side; player: Attendee; onPress: ReturnType<ViewProps["guard"]> };

function Jersey({ side, player, onPress }: JerseyProps) {
  const { fill, onFill } = SIDE_COLOURS[side.side];
  return (
    <Pressable
      role="button"
      aria-label={`#${player.jersey} ${player.displayName}, ${side.name}`}
      onPress={onPress}
      className={`flex-1 items-center justify-center overflow-hidden rounded-xl ${fill}`}
    >
      <AppText variant="heading" ink={onFill} allowFontScaling={false}>
        #{player.jersey}
      </AppText>
      <AppText
        variant="caption"
        ink={onFill}
        allowFontScaling={false}
        numberOfLines={1}
        className="max-w-full px-0.5"
      >
        {player.displayName.split(" ")[0]}
      </AppText>
    </Pressable>
  );
}

export function JerseyPicker({
  recording: { sheet },
  picking,
  act,
  show,
  guard,
}: ViewProps & { picking: Picking }) {
  const play =
    picking.name === "credit"
      ? sheet.plays.find(({ clientId }) => clientId === picking.playClientId)
      : undefined;
  const [type, position] =
    picking.name === "newPlay" ? [picking.type, 0] : [play?.type ?? "td", picking.position];
  const back = picking.name === "credit" ? { name: picking.from } : PAD;
  const sides = sidesOf(sheet).filter(({ teamId }) => picking.name === "newPlay" || teamId === play?.teamId);
  const { label, roles } = PLAY_RULES[type];

  function choose(teamId: string, userId?: string): void {
    // A second player cannot stand without a first.
    const kept = play?.playerIds.slice(0, position) ?? [];
    const later = play?.playerIds.slice(position + 1).filter((other) => other !== userId) ?? [];
    const playerIds = userId ? [...kept, userId, ...later] : kept;
    const stored = act(
      play
        ? { kind: "credit", playClientId: play.clientId, playerIds }
        : { kind: "play", type, teamId, playerIds },
    );
    if (stored) show(back);
  }

  const isOffered = (player: Attendee) =>
    player.present && !play?.playerIds.slice(0, position).includes(player.userId);
  const small = { size: "tight", variant: "quiet", className: "flex-1" } as const;
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row items-center gap-2 pl-3">
        <AppText
          variant="strong"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {label}: {roles[position]}?
        </AppText>
        <Button
          label="Cancel"
          size="small"
          variant="quiet"
          className="mr-1 min-w-24"
          onPress={guard(() => show(back))}
        />
      </View>
      <ScrollView contentContainerClassName="grow flex-row gap-2" testID="jersey-grid">
        {sides.map((side) => (
          <View key={side.side} className="flex-1 justify-end gap-1">
            {inRows(
              sheet.attendance.filter((player) => player.teamId === side.teamId && isOffered(player)),
            ).map((row, rowIndex) => (
              <View key={rowIndex} className="max-h-24 min-h-12 flex-1 flex-row gap-1">
                {row.map((player, column) =>
                  player ? (
                    <Jersey
                      key={player.userId}
                      side={side}
                      player={player}
                      onPress={guard(() => choose(side.teamId, player.userId))}
                    />
                  ) : (
                    <View key={column} className="flex-1" />
                  ),
                )}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      <View className="flex-row gap-2">
        {sides.map(({ side, teamId, name }) => (
          <View key={side} className="flex-1 gap-1">
            <AppText
              variant="label"
              ink={SIDE_COLOURS[side].text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {name}
            </AppText>
            <View className="flex-row gap-1">
              <Button
                {...small}
                label="No player"
                aria-label={`No player, ${name}`}
                onPress={guard(() => choose(teamId))}
              />
              <Button
                {...small}
                label="Late arrival"
                aria-label={`Late arrival, ${name}`}
                onPress={guard(() => show({ name: "checkIn", then: picking }))}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
