import { memo } from "react";
import type { Recording } from "@/queue";
import { SyncProblem } from "@/sync";
import type { NoteDraft } from "../use-note-form";
import type { Controls, RecorderView } from "../views";
import { CheckIn } from "./CheckIn";
import { JerseyPicker } from "./JerseyPicker";
import { NoShowReport } from "./NoShowReport";
import { OtherNumber } from "./OtherNumber";
import { PlayLog } from "./PlayLog";
import { PlayTypePicker } from "./PlayTypePicker";
import { Scoreboard } from "./Scoreboard";
import { SubmitReview } from "./SubmitReview";
import { WalkOnNaming } from "./WalkOnNaming";
import { WearerPicker } from "./WearerPicker";

/** What a screen reader says as each view comes to the front. */
export const VIEW_LABELS: Record<RecorderView["name"], string> = {
  scoreboard: "Next play",
  checkIn: "Rosters",
  noShow: "Missing team",
  submit: "Sheet to hand in",
  syncProblem: "Unsent plays",
  log: "Recorded plays",
  playType: "Kinds of play",
  picker: "Jerseys",
  keypad: "Keypad",
  wearer: "The team's players",
  walkOn: "The team's players",
};

type ViewBodyProps = {
  view: RecorderView;
  recording: Recording;
  controls: Controls;
  draft: NoteDraft;
  onCheckedIn(): void;
};

export const ViewBody = memo(function ViewBody({
  view,
  recording,
  controls,
  draft,
  onCheckedIn,
}: ViewBodyProps) {
  const props = { sheet: recording.sheet, controls };
  switch (view.name) {
    case "scoreboard":
      return <Scoreboard {...props} />;
    case "checkIn":
      return <CheckIn {...props} onDone={onCheckedIn} />;
    case "noShow":
      return <NoShowReport {...props} />;
    case "submit":
      return <SubmitReview {...props} draft={draft} />;
    case "syncProblem":
      return <SyncProblem recording={recording} onClose={controls.back} />;
    case "log":
      return <PlayLog {...props} only={view.only} />;
    case "playType":
      return <PlayTypePicker {...props} view={view} />;
    case "picker":
      return <JerseyPicker {...props} blank={view.blank} />;
    case "keypad":
      return <OtherNumber {...props} view={view} />;
    case "wearer":
      return <WearerPicker {...props} view={view} />;
    case "walkOn":
      return <WalkOnNaming {...props} walkOn={view.walkOn} isSent={recording.pending.length === 0} />;
  }
});
