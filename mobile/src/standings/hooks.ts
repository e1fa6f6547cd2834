import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const useStandings = (id: string) => useRead(endpoints.standings, { params: { id } });

export const useProjection = (seasonId: string) => useRead(endpoints.projections, { query: { seasonId } });

export const useAttendance = (seasonId: string) =>
  useRead(endpoints.attendanceReport, { query: { seasonId } });

export const useComparison = (seasonId: string, firstTeamId: string, secondTeamId: string) =>
  useRead(endpoints.comparison, { query: { seasonId, firstTeamId, secondTeamId } });
