import Toast from "react-native-toast-message";

export type ToastAction = { label: string; run(): void };

const WITH_ACTION_MS = 8000;
const PLAIN_MS = 4000;

export function toast(kind: "good" | "bad" | "news", message: string, action?: ToastAction): void {
  const visibilityTime = action || kind === "bad" ? WITH_ACTION_MS : PLAIN_MS;
  Toast.show({ type: "app", text1: message, props: { kind, action }, visibilityTime });
}
