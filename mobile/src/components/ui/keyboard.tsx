import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import type { ScrollViewProps } from "react-native";

export { KeyboardAvoidingView as AboveKeyboard, KeyboardProvider } from "react-native-keyboard-controller";

/** Keeps the focused field, and the error line under it, above the keyboard. */
export function PageScroll(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled" {...props} />;
}
