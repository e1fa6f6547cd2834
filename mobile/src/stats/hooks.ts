import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const usePlayer = (id: string) => useRead(endpoints.player, { params: { id } });

export const usePlayerStats = (id: string, seasonId: string) =>
  useRead(endpoints.playerStats, { params: { id }, query: { seasonId } });
