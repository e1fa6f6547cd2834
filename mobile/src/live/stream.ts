import { API_BASE_PATH, endpoints, HEARTBEAT_MS, LIVE_PATH, type LiveEvents } from "@flag-league/domain";
import EventSource from "react-native-sse";
import {
  currentSession,
  onReconnect,
  queryClient,
  reloadChangedSoon,
  reloadEverything,
  reloadGameListsSoon,
  renewAccess,
  setOnline,
} from "@/api";
import { backOffMs, batched } from "@/lib/pacing";
import { SERVER_ORIGIN } from "@/lib/server-origin";
import { changesState, goesBackwards, noteGameEvent, noteStreamStart } from "./scores";

const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

/** The library keeps a stream's whole text in memory, so a long one is started afresh. */
const EVENTS_PER_STREAM = 5000;

const reloadPlayerStatsSoon = batched(
  () => void queryClient.invalidateQueries({ queryKey: [endpoints.playerStats.path] }),
  1500,
);

function catchUp(): void {
  noteStreamStart();
  void reloadEverything();
}

/** Holds the app's one event stream open. Returns a function that closes it. */
export function openLiveStream(): () => void {
  let source: EventSource<keyof LiveEvents | "ping"> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  function drop(): void {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    // Closed a moment later, since the library schedules its own retry after the event that brought us here.
    const dropped = source;
    setTimeout(() => dropped?.close());
    source = undefined;
  }

  // The library reconnects after a clean end, but not after a dropped socket, and never with a new token.
  async function recover(status?: number): Promise<void> {
    drop();
    if (status === 401) await renewAccess().catch(() => undefined);
    else if (status !== 429) setOnline(false);
    if (closed || source) return;
    timer = setTimeout(connect, status === 401 && failures === 0 ? 0 : backOffMs(failures));
    failures += 1;
  }

  function connect(): void {
    drop();
    let events = 0;
    const expectMore = () => {
      clearTimeout(timer);
      timer =
        (events += 1) > EVENTS_PER_STREAM
          ? setTimeout(connect)
          : setTimeout(() => void recover(), SILENCE_LIMIT_MS);
    };
    source = new EventSource(SERVER_ORIGIN + API_BASE_PATH + LIVE_PATH, {
      headers: { authorization: `Bearer ${currentSession()?.accessToken}` },
      lineEndingCharacter: "\n",
      timeoutBeforeConnection: 0,
      pollingInterval: 250,
    });
    expectMore();

    // A Wi-Fi login page also "opens". Only our server starts with a ping.
    let greeted: boolean | undefined;
    source.addEventListener("open", () => {
      if (greeted === false) void recover();
      greeted = false;
    });
    source.addEventListener("ping", () => {
      expectMore();
      setOnline(true);
      if (greeted) return;
      [greeted, failures] = [true, 0];
      catchUp();
    });
    source.addEventListener("game", ({ data }) => {
      expectMore();
      const event = JSON.parse(data ?? "") as LiveEvents["game"];
      if (goesBackwards(event)) catchUp();
      if (changesState(event)) reloadGameListsSoon();
      noteGameEvent(event);
      reloadPlayerStatsSoon();
    });
    for (const name of ["league", "team", "user"] as const) {
      source.addEventListener(name, ({ data }) => {
        expectMore();
        reloadChangedSoon(JSON.parse(data ?? "") as LiveEvents[typeof name]);
      });
    }
    source.addEventListener(
      "error",
      (error) => void recover(error.type === "error" ? error.xhrStatus : undefined),
    );
  }

  connect();
  const stopWatching = onReconnect(() => source ?? connect());
  return () => {
    closed = true;
    stopWatching();
    drop();
  };
}
