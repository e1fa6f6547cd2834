import { memo } from "react";
import { View } from "react-native";
import { useActor } from "@/api";
import { Button } from "@/components/ui";
import type { Recording } from "@/queue";
import { SyncBanner } from "@/sync";
import { useLayout } from "../use-layout";
import type { Controls } from "../views";
import { LastPlay } from "./LastPlay";
import { ScoreRow } from "./ScoreRow";

const BackButton = memo(function BackButton({ onPress }: { onPress(): void }) {
  return <Button label="Back" icon="back" size="round" variant="quiet" onPress={onPress} />;
});

/** The last play entered on this phone; or, for a referee who has changed phones, the last of their own. */
const playToUndo = ({ sheet, lastOwnPlay }: Recording, userId: string) =>
  lastOwnPlay ?? sheet.plays.findLast(({ undone, createdBy }) => !undone && createdBy === userId);

type RecorderHeaderProps = { recording: Recording; controls: Controls; problem?: string; onBack(): void };

/** What is always in view. Its height never changes, whatever the network does. */
export const RecorderHeader = memo(function RecorderHeader(props: RecorderHeaderProps) {
  const { recording, controls, problem, onBack } = props;
  const { sheet } = recording;
  const toUndo = playToUndo(recording, useActor().userId);
  const { isSideways } = useLayout();
  const lastPlay = <LastPlay sheet={sheet} controls={controls} toUndo={toUndo} problem={problem} />;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <BackButton onPress={onBack} />
        <View className="flex-1">
          <ScoreRow sheet={sheet} isSideways={isSideways} />
          <SyncBanner recording={recording} onOpen={() => controls.open({ name: "syncProblem" })} />
        </View>
        {isSideways && <View className="w-1/2 pl-1">{lastPlay}</View>}
      </View>
      {!isSideways && lastPlay}
    </>
  );
});
