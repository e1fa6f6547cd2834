import { PLAY_RULES, type Play } from "@flag-league/domain";
import { useState } from "react";
import { FlatList, Pressable, View } from "react-native";
import { AppText, Button, Icon } from "@/components/ui";
import { PlayText } from "@/game";
import { PAD, type ViewProps } from "../views";

function PlayEdits({ play, act, show, guard }: ViewProps & { play: Play }) {
  const parts = PLAY_RULES[play.type].roles.slice(0, play.playerIds.length + 1);
  const small = { size: "tight", variant: "quiet", className: "flex-1" } as const;
  return (
    <View className="flex-row gap-1 px-2 pb-2">
      {parts.map((role, position) => (
        <Button
          {...small}
          key={role}
          label={`${play.playerIds[position] ? "Change" : "Add"} ${role}`}
          onPress={guard(() => show({ name: "credit", playClientId: play.clientId, position, from: "log" }))}
        />
      ))}
      <Button
        {...small}
        label="Undo play"
        variant="danger"
        onPress={guard(() => act({ kind: "undo", playClientId: play.clientId }))}
      />
    </View>
  );
}

export function PlayLog(props: ViewProps) {
  const { recording, show, guard } = props;
  const { sheet } = recording;
  const [openId, setOpenId] = useState<string>();
  return (
    <View className="flex-1 gap-2">
      <AppText variant="heading" role="heading" aria-level={1} className="px-2 pt-1">
        Play log
      </AppText>
      <FlatList
        data={[...sheet.plays].reverse()}
        keyExtractor={(play) => play.clientId}
        initialNumToRender={14}
        contentContainerClassName="gap-1"
        ListEmptyComponent={
          <AppText ink="muted" className="px-2">
            Each play you record appears here, where you can undo it or change its players.
          </AppText>
        }
        renderItem={({ item: play }) => {
          const isOpen = play.clientId === openId && !play.undone;
          return (
            <View className="rounded-field bg-night-card">
              <Pressable
                role="button"
                aria-expanded={isOpen}
                disabled={play.undone}
                onPress={guard(() => setOpenId(isOpen ? undefined : play.clientId))}
                className="min-h-14 flex-row items-center gap-3 px-3 py-2 active:opacity-60"
              >
                <AppText variant="caption" ink="muted" className="min-w-5">
                  {play.seq}
                </AppText>
                <PlayText sheet={sheet} play={play} withTeam />
                {!play.undone && <Icon name={isOpen ? "up" : "edit"} size={18} ink="muted" />}
              </Pressable>
              {isOpen && <PlayEdits {...props} play={play} />}
            </View>
          );
        }}
      />
      <Button label="Done" onPress={guard(() => show(PAD))} />
    </View>
  );
}
