import { isRecordable } from "@flag-league/domain";
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { AppState, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useActor } from "@/api";
import { Backdrop, Notice } from "@/components/ui";
import { useRecorder } from "@/queue/hooks";
import type { Recording } from "@/queue/recording";
import { useDoubleTapGuard } from "../use-double-tap-guard";
import { PAD, type RecorderView, type ViewProps } from "../views";
import { CheckIn } from "./CheckIn";
import { ConflictReview } from "@/sync/components/ConflictReview";
import { JerseyPicker } from "./JerseyPicker";
import { LastPlay } from "./LastPlay";
import { PlayLog } from "./PlayLog";
import { PlayPad } from "./PlayPad";
import { ScoreRow } from "./ScoreRow";
import { SubmitReview } from "./SubmitReview";
import { SyncBanner } from "@/sync/components/SyncBanner";

// Plain HTTP has no wake lock, and many devices no haptics. Recording goes on without them.
const ignore = () => undefined;

/** A browser lets go of its wake lock when the tab is hidden, so it is taken again on each return. */
function useScreenAwake(): void {
  useEffect(() => {
    const keepAwake = () => void activateKeepAwakeAsync("recorder").catch(ignore);
    keepAwake();
    const returns = AppState.addEventListener("change", (state) => state === "active" && keepAwake());
    return () => {
      returns.remove();
      deactivateKeepAwake("recorder").catch(ignore);
    };
  }, []);
}

function ViewBody({ view, ...props }: ViewProps & { view: RecorderView }) {
  switch (view.name) {
    case "pad":
      return <PlayPad {...props} />;
    case "newPlay":
    case "credit":
      return <JerseyPicker {...props} picking={view} />;
    case "checkIn":
      return <CheckIn {...props} then={view.then} />;
    case "log":
      return <PlayLog {...props} />;
    case "submit":
      return <SubmitReview {...props} />;
    case "review":
      return <ConflictReview {...props} onLater={() => props.show(PAD)} />;
  }
}

/** A review comes up by itself, but never in the middle of a play, and not again once it has been put off. */
function viewToShow({ sheet, review }: Recording, chosen: RecorderView, reviewPutOff: boolean): RecorderView {
  const isOver = !isRecordable(sheet.state);
  if (review && (chosen.name === "review" || isOver || (chosen.name === "pad" && !reviewPutOff)))
    return { name: "review" };
  if (sheet.state === "scheduled") return { name: "checkIn", then: PAD };
  return chosen.name === "review" ? PAD : chosen;
}

export function Recorder({ recording }: { recording: Recording }) {
  useScreenAwake();
  const actor = useActor();
  const { record } = useRecorder();
  const guard = useDoubleTapGuard();
  const [chosen, setChosen] = useState(PAD);
  const [putOff, setPutOff] = useState<object>();
  const [problem, setProblem] = useState<string>();
  const conflict = recording.review?.conflict;
  const view = viewToShow(recording, chosen, putOff === conflict);

  const props: ViewProps = {
    recording,
    guard,
    show(next) {
      if (view.name === "review") setPutOff(conflict);
      setChosen(next);
    },
    act(intent) {
      try {
        record(recording.sheet.id, intent, actor);
        setProblem(undefined);
        impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
        return true;
      } catch (error) {
        setProblem((error as Error).message);
        notificationAsync(NotificationFeedbackType.Error).catch(ignore);
        return false;
      }
    },
  };

  return (
    <Backdrop>
      <View
        className="max-h-[940px] w-full max-w-[560px] flex-1 gap-1 self-center px-2 pt-2"
        style={{ paddingBottom: useSafeAreaInsets().bottom + 8 }}
      >
        <ScoreRow sheet={recording.sheet} />
        <SyncBanner
          recording={recording}
          onReview={view.name === "review" ? undefined : () => setChosen({ name: "review" })}
        />
        {recording.sheet.state === "live" && view.name !== "review" && <LastPlay {...props} />}
        {problem && <Notice kind="problem" text={problem} />}
        <ViewBody view={view} {...props} />
      </View>
    </Backdrop>
  );
}
