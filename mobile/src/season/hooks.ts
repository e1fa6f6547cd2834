import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const useRegistrations = (seasonId: string) =>
  useRead(endpoints.registrations, { query: { seasonId } });

export const useReferees = (id: string) => useRead(endpoints.referees, { params: { id } });
