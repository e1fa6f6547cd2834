import Toast from "react-native-toast-message";
import { RequestError } from "@/api/request-error";

export type ToastAction = { label: string; run(): void };

const WITH_ACTION_MS = 8000;
const PLAIN_MS = 4000;

export function toast(kind: "good" | "bad" | "news", message: string, action?: ToastAction): void {
  const visibilityTime = action || kind === "bad" ? WITH_ACTION_MS : PLAIN_MS;
  Toast.show({ type: "app", text1: message, props: { kind, action }, visibilityTime });
}

/** Says why something failed, and offers Retry where trying again could help. */
export function toastFailure(error: unknown, retry?: () => void): void {
  if (!(error instanceof RequestError))
    return toast("bad", error instanceof Error ? error.message : String(error));
  toast("bad", error.message, retry && error.isTemporary ? { label: "Retry", run: retry } : undefined);
}
