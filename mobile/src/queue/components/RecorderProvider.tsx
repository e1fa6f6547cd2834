import { useEffect, useMemo, type ReactNode } from "react";
import { useActor } from "@/api";
import { RecorderContext, useHasAssignments } from "../hooks";
import { createRecorderStore } from "../recorder-store";

function KeepAssignedGamesStored() {
  useHasAssignments();
  return null;
}

export function RecorderProvider({ children }: { children: ReactNode }) {
  const { userId } = useActor();
  const recorder = useMemo(() => createRecorderStore(userId), [userId]);
  useEffect(() => recorder.start(), [recorder]);
  return (
    <RecorderContext value={recorder}>
      <KeepAssignedGamesStored />
      {children}
    </RecorderContext>
  );
}
