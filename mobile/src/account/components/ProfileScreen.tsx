import type { Profile } from "@flag-league/domain";
import { FormCard, Loaded, Page, SubmitButton, useLeaveGuard } from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";
import { useProfile } from "../hooks";
import { PhotoField } from "./PhotoField";
import { ProfileFields, useProfileForm } from "./ProfileFields";

function ProfileForm({ profile }: { profile: Profile }) {
  const form = useProfileForm(profile, () => {
    toast("good", "Profile saved");
    leave(() => goBack("/account"));
  });
  const leave = useLeaveGuard(form);
  return (
    <FormCard>
      <PhotoField form={form} />
      <ProfileFields form={form} />
      <SubmitButton form={form} label="Save profile" />
    </FormCard>
  );
}

export function ProfileScreen() {
  return (
    <Page title="Your profile" narrow>
      <Loaded query={useProfile()} fresh>
        {(profile) => <ProfileForm profile={profile} />}
      </Loaded>
    </Page>
  );
}
