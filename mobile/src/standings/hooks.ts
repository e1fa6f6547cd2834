import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const useProjection = (seasonId: string) => useRead(endpoints.projections, { query: { seasonId } });

export const useAttendance = (seasonId: string, playersOf?: string) =>
  useRead(endpoints.attendanceReport, { query: { seasonId, playersOf } }, { keepPrevious: true });

export const useComparison = (seasonId: string, firstTeamId: string, secondTeamId: string) =>
  useRead(endpoints.comparison, { query: { seasonId, firstTeamId, secondTeamId } });
