import { API_BASE_PATH, endpoints, pathOf, type Endpoint } from "@flag-league/domain";
import { SERVER_ORIGIN } from "@/lib/server-origin";

export type Input = { params?: unknown; query?: unknown; body?: unknown };

/** Status 0 means that no whole reply came. `body` is undefined unless it was JSON. */
export type Answer = {
  status: number;
  body?: unknown;
  clock?: { date: string | null; sentAt: number; heardAt: number };
};

const SILENCE_LIMIT_MS = 8000;
const SLOWEST_BYTES_PER_MS = 1;
const SEND_BUFFER_BYTES = 256_000;

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Whether it is our server at the other end, and not silence or a Wi-Fi login page. */
export const serverAnswers = async (): Promise<boolean> =>
  endpoints.health.reply.safeParse((await exchange(endpoints.health, {})).body).success;

/**
 * One request, which may take any time while bytes move and is given up when they stop. It uses XMLHttpRequest,
 * since `fetch` reports no progress of an upload, and on a phone none of a download either.
 */
export function exchange(endpoint: Endpoint, input: Input, token?: string): Promise<Answer> {
  return new Promise((resolve) => {
    const xhr = new XMLHttpRequest();
    const sentAt = Date.now();
    let clock: Answer["clock"];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let drainedBy = 0;

    function expectMore(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void endSilence(), SILENCE_LIMIT_MS);
    }

    // Bytes count as sent once the system has them, so the tail of a large upload leaves unseen. While it could
    // still be leaving, a second request tells a slow link from a dead one.
    async function endSilence(): Promise<void> {
      const silence = timer;
      const isSlow = !clock && Date.now() < drainedBy && (await serverAnswers());
      if (timer !== silence) return;
      if (isSlow) expectMore();
      else xhr.abort();
    }

    function finish(answer: Answer): void {
      clearTimeout(timer);
      timer = undefined;
      resolve(answer);
    }

    xhr.upload.onprogress = ({ loaded }) => {
      drainedBy = Date.now() + Math.min(loaded, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
      expectMore();
    };
    xhr.onreadystatechange = () => {
      if (xhr.readyState !== xhr.HEADERS_RECEIVED) return;
      clock = { date: xhr.getResponseHeader("date"), sentAt, heardAt: Date.now() };
      expectMore();
    };
    xhr.onprogress = expectMore;
    xhr.onload = () => finish({ status: xhr.status, body: jsonIn(xhr.responseText), clock });
    xhr.onerror = xhr.onabort = xhr.ontimeout = () => finish({ status: 0 });

    const isJson = input.body !== undefined && !(input.body instanceof FormData);
    xhr.open(endpoint.method, SERVER_ORIGIN + API_BASE_PATH + pathOf(endpoint, input));
    if (token) xhr.setRequestHeader("authorization", `Bearer ${token}`);
    if (isJson) xhr.setRequestHeader("content-type", "application/json");
    expectMore();
    xhr.send(isJson ? JSON.stringify(input.body) : (input.body as FormData | undefined));
  });
}
