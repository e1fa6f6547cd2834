import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useActor } from "@/api";
import { toast } from "@/lib/toast";
import { openNews } from "./destination";
import { createLocalPushService, type PushMessage } from "./push-service";
import { inOneLine, kickoffLine } from "./wording";

const TOAST_SPACING_MS = 4000;
const MOST_TOASTS = 3;
const MORE: PushMessage = { text: "You have more notifications." };

/** Someone who was away gets a few toasts and a pointer to the list, not minutes of them. */
function withMessage(waiting: PushMessage[], message: PushMessage): PushMessage[] {
  if (waiting.includes(MORE)) return waiting;
  return [...waiting, waiting.length < MOST_TOASTS ? message : MORE];
}

/** Shows each new notification as a toast, one after another. They wait while a game is being recorded. */
export function useNotificationToasts(): void {
  const { userId } = useActor();
  const isRecording = usePathname().endsWith("/record");
  const [waiting, setWaiting] = useState<PushMessage[]>([]);

  useEffect(() => {
    const push = createLocalPushService(userId);
    void push.register();
    return push.onMessage((message) => setWaiting((earlier) => withMessage(earlier, message)));
  }, [userId]);

  const next = isRecording ? undefined : waiting[0];
  useEffect(() => {
    if (!next) return undefined;
    const text = [next.text, inOneLine(kickoffLine(next), next.leagueName)].join("\n").trim();
    toast("news", text, { label: "Open", run: () => openNews(next) });
    const moveOn = () => setWaiting((all) => all.filter((message) => message !== next));
    const timer = setTimeout(moveOn, TOAST_SPACING_MS);
    return () => {
      clearTimeout(timer);
      moveOn();
    };
  }, [next]);
}
