import { endpoints, GENDER_LABELS, type Profile } from "@flag-league/domain";
import { View } from "react-native";
import { useApiForm, write } from "@/api";
import { ChoiceField, optionsOf, TextField } from "@/components/ui";

const GENDER_OPTIONS = optionsOf(GENDER_LABELS);

export function useProfileForm(profile: Profile | undefined, onSaved: () => void) {
  const defaults = {
    displayName: profile?.displayName ?? "",
    gender: profile?.gender,
    birthYear: profile?.birthYear ?? "",
    defaultJersey: profile?.defaultJersey ?? "",
  };
  return useApiForm(endpoints.saveProfile.body, defaults, (body) =>
    write(endpoints.saveProfile, { body }).then(onSaved),
  );
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function ProfileFields({ form }: { form: ProfileForm }) {
  return (
    <>
      <TextField form={form} name="displayName" label="Name" hint="Your leagues and teams see it." />
      <ChoiceField
        form={form}
        name="gender"
        label="Category"
        options={GENDER_OPTIONS}
        hint="It decides which MVP lists you are on."
      />
      <View className="flex-row gap-3">
        <TextField
          form={form}
          name="birthYear"
          label="Birth year"
          kind="number"
          hint="Optional, private"
          className="flex-1"
        />
        <TextField
          form={form}
          name="defaultJersey"
          label="Default jersey"
          kind="number"
          hint="Optional, 0 to 99"
          className="flex-1"
        />
      </View>
    </>
  );
}
