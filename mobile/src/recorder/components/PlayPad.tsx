import { PLAY_RULES, type PlayType } from "@flag-league/domain";
import { Pressable, View } from "react-native";
import { AppText, Button } from "@/components/ui";
import { PAD, type ViewProps } from "../views";
import { lastPlayOf } from "./LastPlay";

/** The plays that come up most are nearest the thumb. */
const ROWS: PlayType[][] = [
  ["safety", "sack"],
  ["xp1", "xp2"],
  ["td", "int"],
  ["completion", "flagPull"],
];

function PlayButton({ type, onPress }: { type: PlayType; onPress: ReturnType<ViewProps["guard"]> }) {
  const { label, points } = PLAY_RULES[type];
  const ink = type === "td" ? "onGold" : "white";
  const fill =
    type === "td"
      ? "bg-gold-400 active:bg-gold-200"
      : points > 0
        ? "bg-purple-action active:bg-purple-400"
        : "border border-white/20 bg-night-card active:bg-white/20";
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-field ${fill}`}
    >
      <AppText variant="heading" ink={ink} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      {points > 0 && (
        <AppText variant="label" ink={ink} maxFontSizeMultiplier={1.2}>
          +{points}
        </AppText>
      )}
    </Pressable>
  );
}

export function PlayPad({ recording: { sheet }, show, guard }: ViewProps) {
  const last = lastPlayOf(sheet);
  const missing = last && PLAY_RULES[last.type].roles[last.playerIds.length];
  const small = { size: "tight", variant: "quiet" } as const;
  return (
    <View className="flex-1 gap-1">
      {/* The row keeps its height when empty, so the play buttons never move. */}
      <View className="h-12">
        {missing && (
          <Button
            {...small}
            label={`Add ${missing}`}
            icon="add"
            onPress={guard(() =>
              show({
                name: "credit",
                playClientId: last.clientId,
                position: last.playerIds.length,
                from: "pad",
              }),
            )}
          />
        )}
      </View>
      <View className="flex-row gap-1 pb-2">
        <Button
          {...small}
          label="Check-in"
          className="flex-1"
          onPress={guard(() => show({ name: "checkIn", then: PAD }))}
        />
        <Button {...small} label="Play log" className="flex-1" onPress={guard(() => show({ name: "log" }))} />
        <Button
          {...small}
          label="Submit final"
          className="flex-1"
          onPress={guard(() => show({ name: "submit" }))}
        />
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} className="min-h-12 flex-1 flex-row gap-1">
          {row.map((type) => (
            <PlayButton key={type} type={type} onPress={guard(() => show({ name: "newPlay", type }))} />
          ))}
        </View>
      ))}
    </View>
  );
}
