import {
  CATEGORY_LABELS,
  endpoints,
  LEAGUE_DEFAULTS,
  type League,
  type LeagueSettings,
} from "@flag-league/domain";
import { View } from "react-native";
import { useApiForm } from "@/api";
import {
  AppText,
  ChoiceField,
  FormCard,
  optionsOf,
  SubmitButton,
  TextField,
  useLeaveGuard,
} from "@/components/ui";

type LeagueFormProps = {
  league?: League;
  action: string;
  /** Saves, and returns where to go then. */
  save(settings: LeagueSettings): Promise<() => void>;
};

export function LeagueForm({ league, action, save }: LeagueFormProps) {
  const { name, category, rosterMax, minPlayers, gameMinutes, pointsRules } = league ?? {
    ...LEAGUE_DEFAULTS,
    name: "",
    category: "mixed" as const,
  };
  const form = useApiForm(
    endpoints.createLeague.body,
    { name, category, rosterMax, minPlayers, gameMinutes, pointsRules },
    async (settings) => {
      leave(await save(settings));
    },
  );
  const leave = useLeaveGuard(form);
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
          A season keeps the points that it starts with.
        </AppText>
      </View>
      <SubmitButton form={form} label={action} />
    </FormCard>
  );
}
