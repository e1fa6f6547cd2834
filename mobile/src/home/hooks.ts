import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";

export const useHome = () => useRead(endpoints.home);
