import { Platform } from "react-native";
import { useIsOnline, useIsOutOfDate } from "@/api/connection";
import { OUT_OF_DATE_TEXT } from "@/api/request-error";
import { reloadApp } from "@/lib/reload-app";
import { Button } from "./Button";
import { Notice } from "./Notice";

/** Says why a page may be behind, if it may be. */
export function ConnectionNotice() {
  const isOnline = useIsOnline();
  const isOutOfDate = useIsOutOfDate();
  if (!isOnline) return <Notice kind="offline" text="Offline. What you see may be out of date." />;
  if (!isOutOfDate) return null;
  return (
    <Notice kind="warning" text={OUT_OF_DATE_TEXT}>
      {Platform.OS === "web" && <Button label="Update" size="small" onPress={() => void reloadApp()} />}
    </Notice>
  );
}
