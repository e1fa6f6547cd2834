import { create } from "zustand";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";

type Question = {
  title: string;
  text: string;
  yes: string;
  no?: string;
  destructive?: boolean;
  onYes(): void;
};

const useQuestion = create<{ question?: Question }>(() => ({}));

/** Our own, since `Alert.alert` does nothing in a browser. */
export const askFirst = (question: Question): void => useQuestion.setState({ question });

export function ConfirmSheetHost() {
  const { question } = useQuestion();
  if (!question) return null;
  const close = () => useQuestion.setState({ question: undefined });
  const agree = () => {
    close();
    question.onYes();
  };
  return (
    <BottomSheet title={question.title} onClose={close}>
      <AppText ink="muted">{question.text}</AppText>
      <Button label={question.yes} variant={question.destructive ? "danger" : "primary"} onPress={agree} />
      <Button label={question.no ?? "Not now"} variant="quiet" onPress={close} />
    </BottomSheet>
  );
}
