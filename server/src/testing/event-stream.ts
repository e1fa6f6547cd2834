import { API_BASE_PATH, LIVE_PATH } from "@flag-league/domain";

/** Listens to a user's live events, collecting them until the stream ends. */
export async function listenAs(user, origin = user.origin) {
  const abort = new AbortController();
  const headers = { authorization: `Bearer ${await user.refresh()}` };
  const reply = await fetch(origin + API_BASE_PATH + LIVE_PATH, { headers, signal: abort.signal });
  const stream = {
    status: reply.status,
    games: [],
    leagues: [],
    teams: [],
    users: [],
    ended: false,
    close: () => abort.abort(),
  };

  async function collect() {
    let text = "";
    for await (const chunk of reply.body.pipeThrough(new TextDecoderStream())) {
      const frames = (text + chunk).split("\n\n");
      text = frames.pop();
      for (const [, name, data] of frames.map((frame) => /^event: (\w+)\ndata: (.*)$/.exec(frame))) {
        stream[`${name}s`]?.push(JSON.parse(data));
      }
    }
  }
  void collect()
    .catch(() => undefined)
    .finally(() => (stream.ended = true));
  return stream;
}
