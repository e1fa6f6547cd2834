import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { AppText, Notice } from "@/components/ui";
import { useRecorder } from "@/queue";

/** Stores the user's decision, and sends what it frees. */
export function useDecision(gameId: string) {
  const { sync } = useRecorder();
  const [failure, setFailure] = useState<string>();
  const decide = (stored: Promise<void>): void =>
    void stored.then(
      () => sync(gameId),
      (error: Error) => setFailure(error.message),
    );
  return { decide, failure };
}

type ProblemFrameProps = {
  title: string;
  text: string;
  failure?: string;
  footer: ReactNode;
  children: ReactNode;
};

export function ProblemFrame({ title, text, failure, footer, children }: ProblemFrameProps) {
  return (
    <View className="flex-1 gap-2">
      <ScrollView contentContainerClassName="gap-3 py-2" tabIndex={0}>
        <View className="gap-1 px-2">
          <AppText variant="heading" role="heading" aria-level={1}>
            {title}
          </AppText>
          <AppText ink="muted">{text}</AppText>
        </View>
        {children}
      </ScrollView>
      {failure && <Notice kind="problem" text={failure} />}
      {footer}
    </View>
  );
}
