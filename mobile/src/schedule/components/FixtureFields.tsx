import { fixtureTitle, type GameSummary, type MatchDayPlan } from "@flag-league/domain";
import { View } from "react-native";
import type { ApiForm } from "@/api";
import {
  AppText,
  Badge,
  Button,
  FormCard,
  MomentField,
  Notice,
  SelectField,
  type Option,
} from "@/components/ui";
import { STATE_LABELS } from "@/game";
import type { MatchDayDraft } from "../match-day-draft";

type FixtureFieldsProps = {
  form: ApiForm<MatchDayDraft, MatchDayPlan>;
  index: number;
  /** The game as stored, unless the fixture is new. */
  game?: GameSummary;
  options: { teams: Option[]; fields: Option[]; referees: Option[] };
  warnings: string[];
  onRemove(): void;
};

export function FixtureFields({ form, index, game, options, warnings, onRemove }: FixtureFieldsProps) {
  const isPlayed = game !== undefined && game.state !== "scheduled";
  const title = `Fixture ${index + 1}`;
  const half = { form, className: "md:flex-1" };
  return (
    <View role="group" aria-label={title}>
      <FormCard>
        <View className="min-h-12 flex-row items-center gap-3">
          <AppText variant="heading" className="flex-1">
            {isPlayed ? fixtureTitle(game) : title}
          </AppText>
          {isPlayed ? (
            <Badge label={STATE_LABELS[game.state]} />
          ) : (
            <Button
              label={`Remove fixture ${index + 1}`}
              icon="trash"
              size="round"
              variant="danger"
              onPress={onRemove}
            />
          )}
        </View>
        {!isPlayed && (
          <View className="gap-4 md:flex-row">
            <SelectField
              {...half}
              name={`fixtures.${index}.homeTeamId`}
              label="Home team"
              options={options.teams}
            />
            <SelectField
              {...half}
              name={`fixtures.${index}.awayTeamId`}
              label="Away team"
              options={options.teams}
            />
          </View>
        )}
        <View className="gap-4 md:flex-row">
          <MomentField {...half} name={`fixtures.${index}.startsAt`} label="Kickoff" mode="time" />
          <SelectField
            {...half}
            name={`fixtures.${index}.field`}
            label="Field"
            options={options.fields}
            typeYourOwn="Type a field’s name"
          />
          <SelectField
            {...half}
            name={`fixtures.${index}.refereeId`}
            label="Referee"
            options={options.referees}
          />
        </View>
        {warnings.map((warning) => (
          <Notice key={warning} kind="warning" text={warning} />
        ))}
      </FormCard>
    </View>
  );
}
