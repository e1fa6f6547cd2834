import { countOf, sumOf } from "@flag-league/domain";
import { router } from "expo-router";
import { useActor } from "@/api";
import { AppText, askFirst, Avatar, ListCard, ListRow, Loaded, Page, Section } from "@/components/ui";
import { StartActions } from "@/home";
import { APP_VERSION } from "@/lib/server-origin";
import { useRecorder } from "@/queue";
import { signOut } from "../api";
import { useProfile } from "../hooks";

function useSignOut(): () => void {
  const { queue } = useRecorder();
  function leave(): void {
    queue.gameIds().forEach(queue.forget);
    signOut();
  }
  return () => {
    const unsent = queue
      .gameIds()
      .flatMap((id) => queue.recording(id) ?? [])
      .filter(({ pending }) => pending.length > 0);
    if (unsent.length === 0) return leave();
    const plays = countOf(
      sumOf(unsent, ({ pendingPlays }) => pendingPlays),
      "play",
    );
    askFirst({
      title: "You have unsent plays",
      text: `${countOf(unsent.length, "game")} with ${plays} pending will stay on this device, and be sent only when you sign in here again.`,
      yes: "Sign out anyway",
      destructive: true,
      onYes: leave,
    });
  };
}

export function AccountScreen() {
  const { userId } = useActor();
  const askThenSignOut = useSignOut();
  return (
    <Page title="Account">
      <Loaded query={useProfile()}>
        {({ displayName, email, photoUrl }) => (
          <ListCard>
            <ListRow
              title={displayName}
              detail={email}
              leading={<Avatar name={displayName} photoUrl={photoUrl} size={56} />}
            />
            <ListRow icon="edit" title="Edit profile" onPress={() => router.push("/profile")} />
            <ListRow icon="chart" title="My stats" onPress={() => router.push(`/players/${userId}`)} />
          </ListCard>
        )}
      </Loaded>
      <Section title="Start something">
        <StartActions />
      </Section>
      <Section title="Settings">
        <ListCard>
          <ListRow
            icon="bell"
            title="Notification settings"
            onPress={() => router.push("/notification-settings")}
          />
          <ListRow icon="mail" title="Change email" onPress={() => router.push("/email")} />
          <ListRow icon="key" title="Change password" onPress={() => router.push("/password")} />
          <ListRow icon="signOut" title="Sign out" onPress={askThenSignOut} />
          <ListRow
            icon="trash"
            ink="danger"
            title="Delete account"
            onPress={() => router.push("/delete-account")}
          />
        </ListCard>
      </Section>
      <AppText variant="caption" ink="muted" className="text-center">
        Flag League {APP_VERSION}
      </AppText>
    </Page>
  );
}
