import Toast from "react-native-toast-message";

export type ToastKind = "good" | "bad" | "news";
export type ToastAction = { label: string; run(): void };
type Message = { kind: ToastKind; text: string; action?: ToastAction };

const WITH_ACTION_MS = 8000;
const PLAIN_MS = 4000;

let latest: Message | undefined;
let isHeld = false;

function show(message: Message): void {
  const { kind, text, action } = message;
  const visibilityTime = action || kind === "bad" ? WITH_ACTION_MS : PLAIN_MS;
  const onHide = () => void (latest === message && (latest = undefined));
  Toast.show({ type: "app", text1: text, props: { kind, action }, visibilityTime, onHide });
}

/** A toast that is still up goes to whichever host is now in front. */
export function showToastAgain(): void {
  if (latest && !isHeld) show(latest);
}

/** Returns a function that ends this toast early, for when its cause has gone. */
export function toast(kind: ToastKind, text: string, action?: ToastAction): () => void {
  const message = { kind, text, action };
  // Word that something worked means nothing an hour later.
  if (!isHeld || kind !== "good") latest = message;
  if (!isHeld) show(message);
  return () => {
    if (latest !== message) return;
    latest = undefined;
    Toast.hide();
  };
}

/** Clears the screen of toasts until the function returned is called, which shows the last one held back. */
export function holdToasts(): () => void {
  [isHeld, latest] = [true, undefined];
  Toast.hide();
  return () => {
    isHeld = false;
    showToastAgain();
  };
}
