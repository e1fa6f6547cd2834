import type { ReactNode } from "react";
import { Modal, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { classes } from "@/lib/classes";
import { ToneContext, type ToneName } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { FormScroll } from "./FormScroll";
import { AboveKeyboard } from "./keyboard";
import { ToastHost } from "./ToastHost";
import { Touchable } from "./Touchable";
import { useModalTurn } from "./use-modal-turn";

type BottomSheetProps = { title: string; tone?: ToneName; onClose(): void; children: ReactNode };

const FILLS: Record<ToneName, string> = {
  dark: "border border-white/10 bg-night-sheet",
  light: "bg-day-ground",
};

/** Open while it is rendered. Light where the user types. */
export function BottomSheet({ title, tone = "dark", onClose, children }: BottomSheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={useModalTurn()}
      transparent
      statusBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
      aria-label={title}
    >
      <AboveKeyboard behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-end bg-black/70 md:justify-center md:pb-8"
          style={{ paddingTop: top + 24 }}
        >
          <Touchable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <ToneContext value={tone}>
            <View
              className={classes(
                "w-full max-w-form shrink self-center rounded-t-lead pt-3 md:rounded-b-lead",
                FILLS[tone],
              )}
            >
              <View className="h-1 w-12 self-center rounded-full bg-night-muted" />
              <View className="flex-row items-center gap-3 px-5 py-2">
                <AppText variant="title" role="heading" aria-level={2} className="flex-1">
                  {title}
                </AppText>
                <Button label="Close" icon="close" size="round" variant="quiet" onPress={onClose} />
              </View>
              <FormScroll as={ScrollView}>
                <View className="gap-4 px-5 pt-1" style={{ paddingBottom: bottom + 20 }}>
                  {children}
                </View>
              </FormScroll>
            </View>
          </ToneContext>
        </View>
      </AboveKeyboard>
      {/* A modal covers the screen's own toasts. */}
      <ToastHost overSheet />
    </Modal>
  );
}
