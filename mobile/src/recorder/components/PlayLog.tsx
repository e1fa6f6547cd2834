import { PLAY_RULES, playersOf, type Play } from "@flag-league/domain";
import { useState } from "react";
import { FlatList, View } from "react-native";
import { AppText, Button, Icon, Touchable } from "@/components/ui";
import { PlayText } from "@/game";
import { showTime } from "@/lib/dates";
import { blankIn, type Blank } from "../intents";
import { opponentOf } from "../sides";
import { useLayout } from "../use-layout";
import type { ViewNamed, ViewProps } from "../views";
import { RowButton, ViewHeading } from "./ViewParts";

function PlayEdits({ sheet, controls, play }: ViewProps & { play: Play }) {
  const playClientId = play.clientId;
  const pickPlayer = (blank: Blank) => controls.open({ name: "picker", blank });
  const pickType = (purpose: ViewNamed<"playType">["purpose"]) =>
    controls.open({ name: "playType", playClientId, purpose });
  return (
    <View className="gap-1 px-2 pb-2">
      <View className="flex-row gap-1">
        {PLAY_RULES[play.type].roles.map((role, position) => (
          <RowButton
            key={position}
            label={`${playersOf(play)[position] ? "Change" : "Add"} ${role}`}
            onPress={() => pickPlayer(blankIn(play, position))}
          />
        ))}
        <RowButton
          label="Change team"
          onPress={() => pickPlayer(blankIn(play, 0, opponentOf(sheet, play.teamId)))}
        />
      </View>
      <View className="flex-row gap-1">
        <RowButton label="Change type" onPress={() => pickType("change")} />
        <RowButton label="Put in a play before" onPress={() => pickType("putInBefore")} />
        <RowButton
          label="Undo play"
          variant="danger"
          onPress={() => controls.act({ kind: "undo", playClientId })}
        />
      </View>
    </View>
  );
}

/** The plays in game order, the latest on top. With `only`, just those: the ones that the review found odd. */
export function PlayLog({ only, ...props }: ViewProps & { only?: string[] }) {
  const { sheet, controls } = props;
  const [openId, setOpenId] = useState(only?.at(-1));
  const { isSideways } = useLayout();
  const heading = <ViewHeading title={only ? "Plays to check" : "Play log"} />;
  const entries = sheet.plays
    .map((play, place) => ({ play, number: place + 1 }))
    .filter(({ play }) => only?.includes(play.clientId) ?? true);
  return (
    <View className={isSideways ? "flex-1 flex-row gap-2" : "flex-1 gap-1"}>
      {!isSideways && heading}
      <FlatList
        data={entries.reverse()}
        keyExtractor={({ play }) => play.clientId}
        initialNumToRender={14}
        contentContainerClassName="gap-1"
        testID="play-log"
        ListEmptyComponent={
          <AppText ink="muted" className="px-2">
            Each play you record appears here, where you can change it, undo it or put in one that you missed.
          </AppText>
        }
        renderItem={({ item: { play, number } }) => {
          const isOpen = play.clientId === openId && !play.undone;
          return (
            <View className="rounded-field bg-night-card">
              <Touchable
                role="button"
                aria-expanded={isOpen}
                disabled={play.undone}
                onPress={() => setOpenId(isOpen ? undefined : play.clientId)}
                className="min-h-14 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
              >
                <AppText variant="caption" ink="muted" className="min-w-6">
                  {number}
                </AppText>
                <PlayText sheet={sheet} play={play} withTeam />
                <AppText variant="caption" ink="muted">
                  {showTime(play.createdAt)}
                </AppText>
                {!play.undone && <Icon name={isOpen ? "up" : "edit"} size={18} ink="muted" />}
              </Touchable>
              {isOpen && <PlayEdits {...props} play={play} />}
            </View>
          );
        }}
      />
      <View className="min-w-40 justify-between pt-1">
        {isSideways && heading}
        <Button label="Done" onPress={controls.back} />
      </View>
    </View>
  );
}
