import { useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";
import { Backdrop } from "@/components/ui";
import type { Recording } from "@/queue";
import { useControls } from "../use-controls";
import { MARGIN, useLayout } from "../use-layout";
import { useSystemBack } from "../use-system-back";
import type { RecorderView } from "../views";
import { Layer } from "./Layer";
import { RecorderHeader } from "./RecorderHeader";
import { VIEW_LABELS, ViewBody } from "./ViewBody";

const CHECK_IN: RecorderView = { name: "checkIn" };
const SCOREBOARD: RecorderView = { name: "scoreboard" };

/** Drawn ahead and kept out of sight, so that a play button has only to show it. */
const WAITING_PICKER: RecorderView = { name: "picker", blank: { kind: "play", type: "td" } };

export function Recorder({ recording }: { recording: Recording }) {
  const { width } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const { views, problem, controls } = useControls(recording);
  const leave = useSystemBack(views.length, controls.back);
  const onBack = useLatestCallback(() => (views.length > 0 ? controls.back() : leave()));
  const draft = useRef(recording.lastNote ?? "");

  // Check-in ends with the referee's tap, and not when someone else starts the game.
  const isScheduled = recording.sheet.state === "scheduled";
  const [isCheckingIn, setCheckingIn] = useState(isScheduled);
  const onCheckedIn = useLatestCallback(() => {
    setCheckingIn(false);
    controls.back();
  });

  const open = [isScheduled || isCheckingIn ? CHECK_IN : SCOREBOARD, ...views];
  const drawn =
    open[0] === CHECK_IN || open.some(({ name }) => name === "picker") ? open : [...open, WAITING_PICKER];
  return (
    <Backdrop>
      <View
        className="max-h-[940px] flex-1 gap-1 self-center"
        style={{ width, paddingTop: MARGIN, paddingBottom: bottom + MARGIN }}
      >
        <RecorderHeader recording={recording} controls={controls} problem={problem} onBack={onBack} />
        <View className="flex-1">
          {drawn.map((view, place) => (
            <Layer
              key={place && view.name}
              label={VIEW_LABELS[view.name]}
              inFront={view === open.at(-1)}
              isWaiting={view === WAITING_PICKER}
            >
              <ViewBody
                view={view}
                recording={recording}
                controls={controls}
                draft={draft}
                onCheckedIn={onCheckedIn}
              />
            </Layer>
          ))}
        </View>
      </View>
    </Backdrop>
  );
}
