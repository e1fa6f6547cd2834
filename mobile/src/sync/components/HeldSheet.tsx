import { Backdrop } from "@/components/ui";
import { goBack } from "@/lib/url-state";
import type { Recording } from "@/queue";
import { HeldQueue } from "./HeldQueue";

export const HeldSheet = ({ recording }: { recording: Recording }) => (
  <Backdrop>
    <HeldQueue recording={recording} onClose={() => goBack()} />
  </Backdrop>
);
