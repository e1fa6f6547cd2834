import { Redirect } from "expo-router";
import { currentSession, keepSession, useSession } from "@/api";
import { Button, SubmitButton } from "@/components/ui";
import { signOut } from "../api";
import { useNextPath } from "../hooks";
import { EntryFrame } from "./EntryFrame";
import { PhotoField } from "./PhotoField";
import { ProfileFields, useProfileForm } from "./ProfileFields";

function noteProfileMade(): void {
  const session = currentSession();
  if (session) keepSession({ ...session, hasProfile: true });
}

export function WelcomeScreen() {
  const next = useNextPath();
  const needsProfile = useSession(({ session }) => session?.hasProfile === false);
  const form = useProfileForm(undefined, noteProfileMade);
  if (!needsProfile) return <Redirect href={next} />;
  return (
    <EntryFrame
      title="Set up your profile"
      text="You can change any of it later."
      below={<Button label="Sign out" variant="link" onPress={signOut} />}
    >
      <ProfileFields form={form} />
      <PhotoField form={form} />
      <SubmitButton form={form} label="Continue" />
    </EntryFrame>
  );
}
