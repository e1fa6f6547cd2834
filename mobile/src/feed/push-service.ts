import { endpoints, type FeedItem } from "@flag-league/domain";
import { InfiniteQueryObserver } from "@tanstack/react-query";
import { queryClient, request } from "@/api";
import { deviceStore } from "@/lib/device-store";
import { newId } from "@/lib/new-id";
import { notificationPages } from "./pages";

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
  function takeUnseen(items: (FeedItem & { unread: boolean })[]): PushMessage[] {
    const mark = deviceStore.get(markKey);
    const newest = Number(items[0]?.id ?? 0);
    try {
      if (mark === null || newest > Number(mark)) deviceStore.set(markKey, String(newest));
    } catch {
      // With no room for the mark they would be shown at every poll. The bell still counts them.
      return [];
    }
    // What came before this device's first look is in the list, and is no news.
    return mark === null
      ? []
      : items.filter(({ id, unread }) => unread && Number(id) > Number(mark)).reverse();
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
      const poll = new InfiniteQueryObserver(queryClient, {
        ...notificationPages(userId),
        refetchInterval: POLL_MS,
        staleTime: 0,
      });
      return poll.subscribe(({ data, isSuccess, isFetching }) => {
        if (isFetching) return;
        const unseen = isSuccess ? takeUnseen(data.pages[0]?.items ?? []) : [];
        [...unseen, ...takeDueReminders()].forEach(handler);
      });
    },

    schedule: (localReminder) => void reminders.push(localReminder),
  };
}
