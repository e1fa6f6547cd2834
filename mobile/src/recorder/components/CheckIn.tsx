import {
  checkInListOf,
  refuseAction,
  odditiesOf,
  sidesOf,
  type Attendee,
  type Side,
} from "@flag-league/domain";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useActor, useIsOnline } from "@/api";
import { AppText, askFirst, Button, Choosable, Icon, Notice } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import { showDayAndTime } from "@/lib/dates";
import { PAD, type RecorderView, type ViewProps } from "../views";

const START_UNCHECKED =
  "With no signal, this phone cannot tell whether that has changed. You can record anyway: if the server refuses, your sheet waits until an admin starts the game.";

function PlayerToggle({ side, player, onPress }: { side: Side; player: Attendee; onPress(): void }) {
  const { fill, onFill } = SIDE_COLOURS[side.side];
  const ink = player.present ? onFill : "plain";
  return (
    <Choosable
      role="checkbox"
      aria-checked={player.present}
      aria-label={`#${player.jersey} ${player.displayName}, ${side.name}`}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-1.5 rounded-xl px-2 ${player.present ? fill : "bg-night-card active:bg-white/20"}`}
    >
      <AppText variant="strong" ink={ink} className="min-w-7">
        #{player.jersey}
      </AppText>
      <AppText variant="caption" ink={ink} numberOfLines={2} className="flex-1">
        {player.displayName}
      </AppText>
      {player.present ? (
        <Icon name="done" size={18} ink={ink} />
      ) : (
        <View className="m-px h-4 w-4 rounded-full border border-night-muted" />
      )}
    </Choosable>
  );
}

function TeamColumn({ side, recording: { sheet }, act }: ViewProps & { side: Side }) {
  const players = checkInListOf(sheet, side.teamId, new Date().toISOString());
  const mark = (marked: Attendee[], present: boolean) =>
    act({ kind: "attendance", marks: marked.map(({ userId, teamId }) => ({ userId, teamId, present })) });
  // Someone on both teams stays with the side that they are checked in for.
  const toCheckIn = players.filter(
    ({ userId }) => !sheet.attendance.some((entry) => entry.userId === userId && entry.present),
  );
  return (
    <View className="flex-1 gap-1">
      <AppText variant="label" ink={SIDE_COLOURS[side.side].text} className="text-center">
        {players.filter(({ present }) => present).length} of {players.length} present
      </AppText>
      <Button
        label="All present"
        aria-label={`All present, ${side.name}`}
        size="small"
        variant="quiet"
        disabled={toCheckIn.length === 0}
        onPress={() => mark(toCheckIn, true)}
      />
      {players.map((player) => (
        <PlayerToggle
          key={player.userId}
          side={side}
          player={player}
          onPress={() => mark([player], !player.present)}
        />
      ))}
    </View>
  );
}

export function CheckIn({ then, ...props }: ViewProps & { then: RecorderView }) {
  const { recording, act, show, guard } = props;
  const { sheet } = recording;
  const [actor, isOnline] = [useActor(), useIsOnline()];
  const [refused, setRefused] = useState<string>();
  const start = () => act({ kind: "start" }) && show(PAD);
  function warnThenStart(): void {
    const refusal = refuseAction(sheet, { kind: "start", clientId: "", at: new Date().toISOString() }, actor);
    if (refusal && isOnline) return setRefused(refusal.message);
    const warnings = [
      ...odditiesOf(sheet).flatMap(({ kind, text }) => (kind === "shortSide" ? text : [])),
      ...(refusal ? [refusal.message, START_UNCHECKED] : []),
    ];
    if (warnings.length === 0) start();
    else askFirst({ title: "Before you start", text: warnings.join(" "), yes: "Start anyway", onYes: start });
  }

  return (
    <View className="flex-1 gap-2">
      <View className="px-2 pt-1">
        <AppText variant="heading" role="heading" aria-level={1}>
          Check-in
        </AppText>
        <AppText variant="caption" ink="muted" numberOfLines={1}>
          {showDayAndTime(sheet.startsAt)} · {sheet.field}
        </AppText>
      </View>
      <ScrollView contentContainerClassName="flex-row gap-2">
        {sidesOf(sheet).map((side) => (
          <TeamColumn key={side.side} side={side} {...props} />
        ))}
      </ScrollView>
      {refused && <Notice kind="problem" text={refused} />}
      {sheet.state === "scheduled" ? (
        <Button label="Start game" onPress={guard(warnThenStart)} />
      ) : (
        <Button label="Done" onPress={guard(() => show(then))} />
      )}
    </View>
  );
}
