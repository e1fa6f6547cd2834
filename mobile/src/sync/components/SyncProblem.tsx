import { useEffect } from "react";
import type { Recording } from "@/queue";
import { ConflictReview } from "./ConflictReview";
import { HeldQueue } from "./HeldQueue";

/** Whatever stops a game from being sent: a held queue, or a conflict to review. It closes once that is settled. */
export function SyncProblem({ recording, onClose }: { recording: Recording; onClose(): void }) {
  const isSettled = !recording.needsReview && !recording.heldReason;
  useEffect(() => void (isSettled && onClose()), [isSettled, onClose]);
  if (recording.heldReason) return <HeldQueue recording={recording} onClose={onClose} />;
  return <ConflictReview recording={recording} onLater={onClose} />;
}
