import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { isDenial } from "@/api/query-cache";
import { useTone } from "@/theme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

type LoadedProps<Data> = {
  query: Pick<UseQueryResult<Data>, "data" | "error" | "isFetching"> & { refetch(): unknown };
  /** For a form, which reads its values once: waits for a reload under way, so that it cannot save old ones. */
  fresh?: boolean;
  children(data: Data): ReactNode;
};

/** Loading, failed or ready. Old data stays up through a failed reload, unless access to it has gone. */
export function Loaded<Data>({ query, fresh, children }: LoadedProps<Data>) {
  const { ink } = useTone();
  const { data } = query;
  // A try clears the error while it runs, and the page should not blink at each one.
  const [lastError, setLastError] = useState(query.error);
  const error = query.error ?? (lastError && data === undefined && query.isFetching ? lastError : null);
  if (error !== lastError) setLastError(error);
  const [isWaiting, setWaiting] = useState(fresh);
  if (isWaiting && !query.isFetching) setWaiting(false);
  if (error && isDenial(error)) return <EmptyState icon="key" title="Not available" text={error.message} />;
  if (data !== undefined && !isWaiting) return children(data);
  if (error) {
    return (
      <EmptyState icon="offline" title="Could not load this" text={error.message}>
        <Button label="Retry" busy={query.isFetching} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View className="items-center py-16">
      <Spinner size="large" color={ink.gold} aria-label="Loading" />
    </View>
  );
}
