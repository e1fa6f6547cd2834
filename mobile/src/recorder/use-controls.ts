import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useMemo, useState } from "react";
import { useRecordAction, type Recording } from "@/queue";
import { useScreenAwake } from "./use-screen-awake";
import { useViews } from "./use-views";
import type { Controls, RecorderView } from "./views";

// Many devices have no haptics.
const ignore = () => undefined;

/** The views that are open over the scoreboard, what last went wrong, and the ways to change both. */
export function useControls({ sheet }: Recording) {
  const record = useRecordAction(sheet.id);
  const keepAwake = useScreenAwake();
  const { views, setViews, setFinished } = useViews(sheet);
  const [problem, setProblem] = useState<string>();

  const controls = useMemo((): Controls => {
    function move(change: (open: RecorderView[]) => RecorderView[]): void {
      keepAwake();
      setViews(change);
    }
    function showProblem(text: string): void {
      setProblem(text);
      notificationAsync(NotificationFeedbackType.Error).catch(ignore);
    }
    const act: Controls["act"] = (...intents) => {
      setProblem(undefined);
      if (intents.length === 0) return;
      record(...intents).then(
        () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
        (error: Error) => showProblem(error.message),
      );
      keepAwake();
    };
    return {
      act,
      showProblem,
      open: (view) => move((open) => [...open.filter(({ name }) => name !== view.name), view]),
      back: () => move((open) => open.slice(0, -1)),
      finish(...intents) {
        act(...intents);
        setFinished(true);
      },
    };
  }, [record, keepAwake, setViews, setFinished]);

  return { views, problem, controls };
}
