import { endpoints, type FeedItem } from "@flag-league/domain";
import { QueryObserver } from "@tanstack/react-query";
import { queryClient, queryKeyOf, request } from "@/api";
import { deviceStore } from "@/lib/device-store";
import { newId } from "@/lib/new-id";

export type PushMessage = Pick<FeedItem, "text"> & Partial<FeedItem>;
export type LocalReminder = { at: Date; text: string };

export type PushService = {
  /** Gives the push token, or null if there is none. The app works either way. */
  register(): Promise<string | null>;
  /** Returns a function that stops the messages. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  schedule(localReminder: LocalReminder): void;
};

const POLL_MS = 20_000;

/** Takes no vendor: it polls while the app is open, and schedules nothing outside it. */
export function createLocalPushService(userId: string): PushService {
  const markKey = `last-notification/${userId}`;
  let reminders: LocalReminder[] = [];

  /** The mark is on the device, so that neither a reload nor a second tab shows one twice. */
  function takeUnseen(items: FeedItem[]): PushMessage[] {
    const mark = deviceStore.get(markKey);
    const newest = Number(items[0]?.id ?? 0);
    if (mark === null || newest > Number(mark)) deviceStore.set(markKey, String(newest));
    // What came before this device's first look is in the list, and is no news.
    return mark === null ? [] : items.filter(({ id }) => Number(id) > Number(mark)).reverse();
  }

  function takeDueReminders(): LocalReminder[] {
    const due = reminders.filter(({ at }) => at.getTime() <= Date.now());
    reminders = reminders.filter((reminder) => !due.includes(reminder));
    return due;
  }

  return {
    async register() {
      try {
        const { pushToken } = await request(endpoints.profile, {}, userId);
        if (pushToken) return pushToken;
        return (
          await request(endpoints.saveNotifySettings, { body: { pushToken: `local-${newId()}` } }, userId)
        ).pushToken;
      } catch {
        return null;
      }
    },

    onMessage(handler) {
      const poll = new QueryObserver(queryClient, {
        queryKey: queryKeyOf(endpoints.notifications, { poll: userId }),
        queryFn: async () => {
          const { items } = await request(endpoints.notifications, { query: {} }, userId);
          [...takeUnseen(items), ...takeDueReminders()].forEach(handler);
          return null;
        },
        refetchInterval: POLL_MS,
        staleTime: 0,
      });
      return poll.subscribe(() => undefined);
    },

    schedule: (localReminder) => void reminders.push(localReminder),
  };
}
