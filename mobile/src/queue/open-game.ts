import { HOUR_MS } from "@flag-league/domain";
import { deviceStore } from "@/lib/device-store";

const KEY = "open-game";
const LONGEST_GAME_MS = 6 * HOUR_MS;

/** Notes the game that is being recorded, or that none is. It is kept where launch can read it without waiting. */
export function noteOpenGame(userId: string, gameId: string | undefined): void {
  try {
    if (gameId) deviceStore.set(KEY, [userId, gameId, Date.now()].join(" "));
    else deviceStore.remove(KEY);
  } catch {
    // Storage is full. The next launch opens on Home, which lists the game.
  }
}

/** The game that this user was recording when the app was closed. */
export function gameToReopen(userId: string | undefined): string | undefined {
  const [owner, gameId, since] = deviceStore.get(KEY)?.split(" ") ?? [];
  return owner === userId && Date.now() - Number(since) < LONGEST_GAME_MS ? gameId : undefined;
}
