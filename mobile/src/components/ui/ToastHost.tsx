import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { showToastAgain, type ToastAction } from "@/lib/toast";
import { ToneContext } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

const KINDS = {
  good: { name: "done", ink: "good" },
  bad: { name: "alert", ink: "danger" },
  news: { name: "bell", ink: "gold" },
} as const;

const config: ToastConfig = {
  app({ isVisible, text1, props, hide }) {
    const { kind, action } = props as { kind: keyof typeof KINDS; action?: ToastAction };
    if (!isVisible) return null;
    const runAction = () => {
      hide();
      action?.run();
    };
    return (
      <ToneContext value="dark">
        <View
          role="alert"
          className="min-h-14 w-[92%] max-w-form flex-row items-center gap-3 rounded-field border border-white/20 bg-purple-700 py-1 pl-4 pr-1"
        >
          <Icon {...KINDS[kind]} />
          <AppText variant="label" className="flex-1 py-2">
            {text1}
          </AppText>
          {action && <Button label={action.label} size="small" variant="gold" onPress={runAction} />}
          <Button label="Dismiss" icon="close" size="round" variant="link" onPress={() => hide()} />
        </View>
      </ToneContext>
    );
  },
};

/** Past the tab bar or a page's footer, and past a tall sheet's title and Close. */
const CLEARANCE = 96;

/** At the bottom, away from Back and the bell. A sheet has its own buttons there. */
export function ToastHost({ overSheet }: { overSheet?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  // A sheet that closes would take with it the toast that says why.
  useEffect(() => (overSheet ? showToastAgain : undefined), [overSheet]);
  return (
    <Toast
      config={config}
      position={overSheet ? "top" : "bottom"}
      topOffset={top + CLEARANCE}
      bottomOffset={bottom + CLEARANCE}
    />
  );
}
