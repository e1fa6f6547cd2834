import { endpoints } from "@flag-league/domain";
import { useRead } from "@/api";
import { useParam } from "@/lib/url-state";

export const useProfile = () => useRead(endpoints.profile);

/** Where a link was headed before sign-in came first. Only a path of this app counts. */
export function useNextPath(): string {
  const next = useParam("next") ?? "/";
  return /^\/(?![/\\])[\x21-\x7e]*$/.test(next) ? next : "/";
}

export const withNextPath = (path: string, next: string): string =>
  next === "/" ? path : `${path}?next=${encodeURIComponent(next)}`;
