import { playIn, type PlayType } from "@flag-league/domain";
import { View } from "react-native";
import { describePlay } from "@/game";
import { retyping } from "../intents";
import type { ViewNamed, ViewProps } from "../views";
import { PlayPad } from "./PlayPad";
import { ViewHeading } from "./ViewParts";

/** The eight buttons again: for what a recorded play really was, or for one that was missed before it. */
export function PlayTypePicker({ sheet, controls, view }: ViewProps & { view: ViewNamed<"playType"> }) {
  const play = playIn(sheet, view.playClientId);
  const isChange = view.purpose === "change";
  function choose(type: PlayType): void {
    if (!isChange)
      controls.open({ name: "picker", blank: { kind: "play", type, before: view.playClientId } });
    else if (play) controls.finish(retyping(play, type));
  }
  return (
    <View className="flex-1 justify-between gap-1">
      <ViewHeading
        title={isChange ? "What was it?" : "What was missed?"}
        detail={play && `${isChange ? "Recorded as" : "Just before"} ${describePlay(sheet, play).short}`}
        onCancel={controls.back}
      />
      <View className="max-h-80 flex-1">
        <PlayPad onPress={choose} />
      </View>
    </View>
  );
}
