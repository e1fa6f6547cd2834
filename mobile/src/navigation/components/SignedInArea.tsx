import { Redirect, Stack, usePathname, useUnstableGlobalHref, type Href } from "expo-router";
import { useEffect, useState } from "react";
import { withNextPath } from "@/account";
import { useSession } from "@/api";
import { useNotificationToasts } from "@/feed";
import { holdToasts } from "@/lib/toast";
import { useLiveConnection } from "@/live";
import { RecorderProvider } from "@/queue";
import { withBoundary } from "./ScreenBoundary";

function BackgroundWork() {
  const isRecording = usePathname().endsWith("/record");
  useEffect(() => (isRecording ? holdToasts() : undefined), [isRecording]);
  useLiveConnection();
  useNotificationToasts();
  return null;
}

/** A link carries on to its page after sign-in. Someone who has just signed out starts again at Home. */
function SendToEntry({ path, keepPlace }: { path: "/sign-in" | "/welcome"; keepPlace: boolean }) {
  const href = useUnstableGlobalHref();
  const [next] = useState(keepPlace ? href : "/");
  const isNewcomer = path === "/sign-in" && /^\/(invite|join-team)/.test(next);
  return <Redirect href={withNextPath(isNewcomer ? "/sign-up" : path, next as Href)} />;
}

export function SignedInArea() {
  const userId = useSession(({ session }) => session?.userId);
  const hasProfile = useSession(({ session }) => session?.hasProfile);
  const [arrivedAs] = useState(userId);
  if (!userId) return <SendToEntry path="/sign-in" keepPlace={!arrivedAs} />;
  if (!hasProfile) return <SendToEntry path="/welcome" keepPlace />;
  return (
    <RecorderProvider key={userId}>
      <BackgroundWork />
      <Stack screenLayout={withBoundary} screenOptions={{ headerShown: false }} />
    </RecorderProvider>
  );
}
