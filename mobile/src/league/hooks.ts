import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const useLeague = (id: string | undefined) =>
  useRead(endpoints.league, { params: { id: id ?? "" } }, { enabled: id !== undefined });
