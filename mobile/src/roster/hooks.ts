import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const useTeam = (id: string) => useRead(endpoints.team, { params: { id } });

export const useTeamSeason = (id: string, seasonId: string) =>
  useRead(endpoints.teamSeason, { params: { id, seasonId } });
