import type { PlayType } from "@flag-league/domain";
import { memo, useCallback } from "react";
import { View } from "react-native";
import { useLayout } from "../use-layout";
import type { Controls, ViewProps } from "../views";
import { OfferPanel } from "./OfferPanel";
import { PlayPad } from "./PlayPad";
import { RowButton } from "./ViewParts";

const Tools = memo(function Tools({ open }: Pick<Controls, "open">) {
  return (
    <View className="flex-row gap-1">
      <RowButton label="Check-in" onPress={() => open({ name: "checkIn" })} />
      <RowButton label="Play log" onPress={() => open({ name: "log" })} />
      <RowButton label="Submit final" onPress={() => open({ name: "submit" })} />
    </View>
  );
});

/** The offers and the buttons each have a fixed share of the screen, so the buttons never move. */
export function Scoreboard({ sheet, controls }: ViewProps) {
  const { open } = controls;
  const { isSideways } = useLayout();
  const pickPlayer = useCallback(
    (type: PlayType) => open({ name: "picker", blank: { kind: "play", type } }),
    [open],
  );
  return (
    <View className={isSideways ? "flex-1 flex-row gap-2" : "flex-1 gap-2"}>
      {!isSideways && <Tools open={open} />}
      <View className={isSideways ? "flex-1" : "flex-[4]"}>
        <OfferPanel sheet={sheet} controls={controls} />
      </View>
      <View className={isSideways ? "flex-1 gap-2" : "min-h-[152px] flex-[3]"}>
        {isSideways && <Tools open={open} />}
        <PlayPad onPress={pickPlayer} />
      </View>
    </View>
  );
}
