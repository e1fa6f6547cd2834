import { endpoints } from "@flag-league/domain";
import type { Href } from "expo-router";
import { useRead } from "@/api";
import { useParam } from "@/lib/url-state";

export const useProfile = () => useRead(endpoints.profile);

/** Where a link was headed before sign-in came first. Only a path of this app counts. */
export function useNextPath(): Href {
  const next = useParam("next") ?? "/";
  return /^\/(?![/\\])[\x21-\x7e]*$/.test(next) ? (next as Href) : "/";
}

export const withNextPath = (path: "/sign-in" | "/sign-up" | "/welcome", next: Href): Href =>
  next === "/" ? path : { pathname: path, params: { next: String(next) } };
