import { endpoints } from "@flag-league/domain";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Platform, View } from "react-native";
import { RequestError, useTask, useWrite } from "@/api";
import { Avatar, Button, FieldFrame } from "@/components/ui";
import { uploadPhoto } from "../api";
import { useProfile } from "../hooks";
import type { ProfileForm } from "./ProfileFields";

// A phone offers only images, and fails on one that it cannot fetch from its cloud or copy.
const PICKER_FAILED =
  Platform.OS === "web"
    ? "That file is not an image. Choose a JPEG, PNG or WebP photo."
    : "That photo could not be opened. Try again, or choose another.";

/** Saves by itself, apart from the form around it. */
export function PhotoField({ form }: { form: ProfileForm }) {
  const typedName = useWatch({ control: form.control, name: "displayName" });
  const profile = useProfile().data;
  const [problem, setProblem] = useState<string>();
  const remove = useWrite(endpoints.removePhoto);
  const upload = useTask(uploadPhoto, {
    onFailure(error) {
      const isAboutFile = !(error instanceof RequestError && error.isTemporary);
      if (isAboutFile) setProblem(error.message);
      return isAboutFile;
    },
  });

  async function choose(): Promise<void> {
    setProblem(undefined);
    try {
      const [asset] =
        (await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1], quality: 0.8 })).assets ?? [];
      if (asset) upload.run(asset);
    } catch {
      setProblem(PICKER_FAILED);
    }
  }

  const photoUrl = profile?.photoUrl ?? null;
  return (
    <FieldFrame label="Photo" error={problem}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Avatar name={typedName} photoUrl={photoUrl} size={64} />
        <Button
          label="Choose photo"
          size="small"
          variant="quiet"
          busy={upload.busy}
          onPress={() => void choose()}
        />
        {photoUrl && (
          <Button
            label="Remove photo"
            icon="trash"
            size="round"
            variant="danger"
            busy={remove.busy}
            onPress={() => remove.run({})}
          />
        )}
      </View>
    </FieldFrame>
  );
}
