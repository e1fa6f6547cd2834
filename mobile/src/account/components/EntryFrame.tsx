import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Backdrop, FormCard, PageScroll, Wordmark } from "@/components/ui";

type EntryFrameProps = { title: string; text: string; below?: ReactNode; children: ReactNode };

/** The frame of the screens that come before Home. */
export function EntryFrame({ title, text, below, children }: EntryFrameProps) {
  return (
    <Backdrop>
      <PageScroll contentContainerStyle={{ flexGrow: 1, justifyContent: "center" }}>
        <View className="w-full max-w-form gap-5 self-center px-5 py-8">
          <Wordmark />
          <View className="gap-1">
            <AppText variant="display" role="heading" aria-level={1}>
              {title}
            </AppText>
            <AppText ink="muted">{text}</AppText>
          </View>
          <FormCard>{children}</FormCard>
          {below}
        </View>
      </PageScroll>
    </Backdrop>
  );
}
