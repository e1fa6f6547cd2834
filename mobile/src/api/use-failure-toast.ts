import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useState } from "react";
import { toast } from "@/lib/toast";
import { isTemporary } from "./request-error";

function createFailureToast(isInFront: () => boolean) {
  let endToast: (() => void) | undefined;
  let offersRetry = false;
  let isMounted = false;
  return {
    show(error: unknown, retry: () => void): void {
      offersRetry = isMounted && isInFront() && isTemporary(error);
      const text = error instanceof Error ? error.message : String(error);
      endToast = toast("bad", text, offersRetry ? { label: "Retry", run: retry } : undefined);
    },
    end: (): void => endToast?.(),
    /** A refusal often takes its own button off the screen, and must still be read. */
    setMounted(mounted: boolean): void {
      isMounted = mounted;
      if (!mounted && offersRetry) endToast?.();
    },
  };
}

/** Says why something failed, with Retry where that could help, until `end` is called or the screen is left. */
export function useFailureToast(): Pick<ReturnType<typeof createFailureToast>, "show" | "end"> {
  const navigation = use(NavigationContext);
  const [failure] = useState(() => createFailureToast(() => navigation?.isFocused() ?? true));
  useEffect(() => navigation?.addListener("blur", failure.end), [navigation, failure]);
  useEffect(() => {
    failure.setMounted(true);
    return () => failure.setMounted(false);
  }, [failure]);
  return failure;
}
