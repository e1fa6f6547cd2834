import { deviceStore } from "@/lib/device-store";
import type { Answer } from "./exchange";

const KEY = "clock-offset";

/** A reply's date is in whole seconds, and a server may reuse it for one more. */
const DATE_LAG_MS = 2000;

let offset = Number(deviceStore.get(KEY)) || 0;

/** The time by the server's clock, in milliseconds, as well as it is known. It works offline, and after a restart. */
export const serverNow = (): number => Date.now() + offset;

/** Corrects the offset only when a reply proves it wrong, so a clock that is right is left exactly alone. */
export function noteServerClock({ clock }: Answer): void {
  const date = Date.parse(clock?.date ?? "");
  if (!clock || Number.isNaN(date)) return;
  const [least, most] = [date - clock.heardAt, date + DATE_LAG_MS - clock.sentAt];
  if (offset >= least && offset <= most) return;
  offset = least + 500;
  try {
    deviceStore.set(KEY, String(offset));
  } catch {
    // Storage is full. The first reply after the next launch gives the offset again.
  }
}
