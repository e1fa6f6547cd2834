import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { warnBeforeUnload } from "@/lib/unload-warning";
import { askFirst } from "./ConfirmSheet";
import type { BoundFieldProps } from "./FormFields";

/** Asks before a form with unsaved changes is left or reloaded. Once saved, leave through the function returned. */
export function useLeaveGuard<Values extends FieldValues>({ control }: BoundFieldProps<Values>["form"]) {
  const navigation = useNavigation();
  const saved = useRef(false);
  const { isDirty } = useFormState({ control });
  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty]);
  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) return leave();
    askFirst({
      title: "Leave without saving?",
      text: "What you changed here will be lost.",
      yes: "Leave",
      no: "Keep editing",
      destructive: true,
      onYes: leave,
    });
  });
  return (navigate: () => void): void => {
    saved.current = true;
    navigate();
  };
}
