import { toast } from "@/lib/toast";
import { RequestError } from "./request-error";

/** Says why something failed, and offers Retry where trying again could help. */
export function toastFailure(error: unknown, retry?: () => void): void {
  if (!(error instanceof RequestError))
    return toast("bad", error instanceof Error ? error.message : String(error));
  toast("bad", error.message, retry && error.isTemporary ? { label: "Retry", run: retry } : undefined);
}
