import { CATEGORY_LABELS } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, ChoiceField, FormCard, optionsOf, SubmitButton, TextField } from "@/components/ui";
import type { useLeagueForm } from "../use-league-form";

type LeagueFormProps = { form: ReturnType<typeof useLeagueForm>; action: string };

export function LeagueForm({ form, action }: LeagueFormProps) {
  const figure = { form, kind: "number", className: "flex-1" } as const;
  return (
    <FormCard>
      <TextField form={form} name="name" label="League name" />
      <ChoiceField form={form} name="category" label="Category" options={optionsOf(CATEGORY_LABELS)} />
      <View className="flex-row gap-3">
        <TextField {...figure} name="rosterMax" label="Roster limit" hint="Players a team" />
        <TextField {...figure} name="minPlayers" label="Minimum players" hint="A side, at kickoff" />
      </View>
      <TextField
        form={form}
        kind="number"
        name="gameMinutes"
        label="Game length in minutes"
        hint="Used to spot double bookings."
      />
      <View className="gap-2">
        <AppText variant="overline" ink="muted">
          Table points
        </AppText>
        <View className="flex-row gap-3">
          <TextField {...figure} name="pointsRules.win" label="Win" />
          <TextField {...figure} name="pointsRules.draw" label="Draw" />
          <TextField {...figure} name="pointsRules.loss" label="Loss" />
        </View>
        <AppText variant="caption" ink="muted">
          A season keeps the category and points that it starts with.
        </AppText>
      </View>
      <SubmitButton form={form} label={action} />
    </FormCard>
  );
}
