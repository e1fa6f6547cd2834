import { router, useLocalSearchParams, type Href } from "expo-router";

export function useParam(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return (Array.isArray(value) ? value[0] : value) || undefined;
}

export const useRouteId = (): string => useParam("id") ?? "";

/** A choice kept in the address, so that Back and reload keep the place. Unless told, it starts at the first. */
export function useUrlChoice<Value extends string>(
  name: string,
  options: readonly { value: Value }[],
  start = options[0]?.value,
) {
  const given = useParam(name);
  const choose = (value: Value) => router.setParams({ [name]: value });
  return [options.find(({ value }) => value === given)?.value ?? start, choose] as const;
}

/** A page opened by its address has nothing behind it. */
export const goBack = (orTo: Href = "/"): void => (router.canGoBack() ? router.back() : router.replace(orTo));
