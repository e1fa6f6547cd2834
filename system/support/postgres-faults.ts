import { spawn } from "node:child_process";
import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import pg from "pg";

/** A way to the database whose open connections can be made to carry nothing more, with neither end told. */
export async function openRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const socket of [near, far]) sockets.push(socket.on("error", () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const address = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host: address, search: "" }).href,
    dropSilently: () => sockets.forEach((socket) => socket.unpipe()),
    close(): void {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** Resolves once another process has frozen with this league and game locked. Returns the way to end it. */
export async function freezeHolding(
  databaseUrl: string,
  leagueId: string,
  gameId: string,
): Promise<() => void> {
  const frozen = spawn(
    process.execPath,
    ["--import", "tsx", "system/support/hold-lock.ts", leagueId, gameId],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  await once(frozen.stdout, "data");
  return () => void frozen.kill("SIGKILL");
}
