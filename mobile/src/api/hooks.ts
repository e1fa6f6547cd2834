import type { Endpoint, InputOf, ReplyOf } from "@flag-league/domain";
import { NavigationContext } from "@react-navigation/native";
import { hashKey, keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { use, useEffect } from "react";
import { toast } from "@/lib/toast";
import { queryClient } from "./query-cache";
import { reloadChanged, reloadEverything, reloadIfStale } from "./reload";
import { request } from "./request";
import { useFailureToast } from "./use-failure-toast";

export const queryKeyOf = (endpoint: Endpoint, input: object = {}) => [endpoint.path, input] as const;

/** Starts a read before its screen is drawn. */
export const readAhead = (endpoint: Endpoint): void =>
  void queryClient.prefetchQuery({ queryKey: queryKeyOf(endpoint), queryFn: () => request(endpoint) });

/** Reads an endpoint while its screen is in front. A screen further back catches up when it returns. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  options: {
    enabled?: boolean;
    /** Keeps the last reply up while one for other input loads. */
    keepPrevious?: boolean;
  } = {},
) {
  const navigation = use(NavigationContext);
  const queryKey = queryKeyOf(endpoint, input);
  const hash = hashKey(queryKey);
  useEffect(() => navigation?.addListener("focus", () => reloadIfStale(hash)), [navigation, hash]);
  return useQuery<ReplyOf<E>>({
    queryKey,
    queryFn: () => request(endpoint, input),
    // Asked each time, since `useIsFocused` would redraw a screen as it is left, and so delay the next one.
    enabled: () => options.enabled !== false && navigation?.isFocused() !== false,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** Writes, then reloads what that changed. A failure reloads the whole screen, which was often behind. */
export async function write<E extends Endpoint>(
  endpoint: E,
  input?: Parameters<typeof request<E>>[1],
): Promise<ReplyOf<E>> {
  try {
    const reply = await request(endpoint, input);
    void (endpoint.topics ? reloadChanged(endpoint.topics.map((topic) => ({ topic }))) : reloadEverything());
    return reply;
  } catch (error) {
    void reloadEverything();
    throw error;
  }
}

type TaskOptions<Result> = {
  /** Shown when it has worked. */
  done?: string;
  onDone?(result: Result): void;
  /** Returns true if it has shown the error itself. */
  onFailure?(error: Error): boolean;
};

/** Something that a button does. If it fails, a toast says why and offers Retry. */
export function useTask<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  options: TaskOptions<Result> = {},
) {
  const failure = useFailureToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: work,
    onMutate: failure.end,
    onSuccess(result) {
      if (options.done) toast("good", options.done);
      options.onDone?.(result);
    },
    onError(error, input): void {
      if (!options.onFailure?.(error)) failure.show(error, () => mutate(input));
    },
  });
  return {
    run: (input: Input): void => mutate(input),
    busy: isPending,
    busyWith: isPending ? variables : undefined,
  };
}

export const useWrite = <E extends Endpoint>(endpoint: E, options?: TaskOptions<ReplyOf<E>>) =>
  useTask((input: InputOf<E>) => write(endpoint, input), options);
