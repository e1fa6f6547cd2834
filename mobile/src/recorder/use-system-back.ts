import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";
import { goBack } from "@/lib/url-state";

/** While views are open, Android's Back and iOS's swipe close the one in front. Returns the way out of the recorder. */
export function useSystemBack(openViews: number, closeView: () => void): () => void {
  const navigation = useNavigation();
  const hasView = openViews > 0;
  // Only from the edge: a thumb that slides off a button is no wish to leave.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  usePreventRemove(hasView, ({ data: { action } }) =>
    action.type === "POP" || action.type === "GO_BACK" ? closeView() : navigation.dispatch(action),
  );
  // With no screen behind the recorder, Android's Back would close the app without asking the navigator.
  useEffect(() => {
    if (!hasView) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      closeView();
      return true;
    });
    return () => listener.remove();
  }, [hasView, closeView]);
  return goBack;
}
