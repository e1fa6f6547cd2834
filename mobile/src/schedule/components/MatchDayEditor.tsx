import { compareNames, type NamedTeam, type NumberedDay } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button, FormCard, MomentField, Notice, Page, TextField } from "@/components/ui";
import { isUnstarted } from "../match-day-draft";
import { isWholeDate, today } from "../plain-dates";
import { refereeOptions } from "../referee-options";
import { useFixtureWarnings } from "../use-fixture-warnings";
import { useMatchDayForm, type EditedDay } from "../use-match-day-form";
import { ChangedMeanwhile } from "./ChangedMeanwhile";
import { Fixtures } from "./Fixtures";
import { MoveGameSheet } from "./MoveGameSheet";
import { SaveBar } from "./SaveBar";
import { TeamPairing } from "./TeamPairing";

const FIRST_FIELDS = ["Field 1", "Field 2", "Field 3"];

type MatchDayEditorProps = EditedDay & {
  heading: { title: string; subtitle: string };
  matchDays: readonly NumberedDay[];
  teams: readonly NamedTeam[];
  fields: readonly string[];
  onLoadAfresh(): void;
};

function useChoices({ teams, fields, officials }: MatchDayEditorProps, typedFields: string[]) {
  // As one text, which stays the same while no field is added. A name holds no line break.
  const fieldNames = [...new Set([...FIRST_FIELDS, ...fields, ...typedFields])].sort(compareNames).join("\n");
  return useMemo(
    () => ({
      teams: teams.map(({ id, name }) => ({ value: id, label: name })),
      fields: fieldNames.split("\n").map((field) => ({ value: field, label: field })),
      officials,
    }),
    [teams, fieldNames, officials],
  );
}

export function MatchDayEditor(props: MatchDayEditorProps) {
  const { heading, seasonId, dayId, matchDays, onLoadAfresh } = props;
  const { form, list, stored, games, addFixture, moveHere, save } = useMatchDayForm(props);
  const [date, fixtures, revision] = useWatch({
    control: form.control,
    name: ["date", "fixtures", "revision"],
  });
  const choices = useChoices(
    props,
    fixtures.map(({ field }) => field),
  );
  const people = [...choices.teams, ...refereeOptions(choices.officials)];
  const warningsOf = useFixtureWarnings(props, { date, fixtures, games, people });
  const [isMoving, setMoving] = useState(false);
  const { isSubmitting, isSubmitted, isDirty } = form.formState;
  // Our own save changes the revision too, just before this screen closes.
  const isOutdated =
    useIsFocused() && !isSubmitting && revision !== undefined && revision !== stored?.revision;

  const listedIds = fixtures.map(({ id }) => id);
  const leftOut =
    stored?.games.filter(({ id, state }) => state !== "cancelled" && !listedIds.includes(id)) ?? [];
  const otherDays = matchDays.filter(({ id }) => id !== dayId);
  const hasTeams = choices.teams.length >= 2;
  const isToBePlayed = fixtures.length === 0 || listedIds.some((id) => isUnstarted(games.get(id)));
  const rows = list.fields.map((added, index) => {
    const fixture = fixtures.find(({ id }) => id === added.id) ?? added;
    return {
      key: added.key,
      form,
      index,
      choices,
      game: games.get(fixture.id),
      isOnDay: fixture.date === date || !isWholeDate(date),
      warnings: warningsOf(fixture),
      onRemove: () => list.remove(index),
    };
  });

  const footer = isOutdated ? (
    <ChangedMeanwhile onLoad={onLoadAfresh} onKeep={() => form.setValue("revision", stored?.revision)} />
  ) : (
    <SaveBar cancels={leftOut.length} busy={isSubmitting} onSave={save} />
  );

  return (
    <Page {...heading} wide footer={footer}>
      <FormCard>
        <View className="gap-4 lg:flex-row lg:gap-8">
          <View className="flex-row gap-3 lg:w-72">
            <TextField form={form} name="number" label="Number" kind="number" className="w-20" />
            <MomentField form={form} name="date" label="Date" mode="date" className="flex-1" />
          </View>
          {hasTeams && <TeamPairing teams={choices.teams} fixtures={fixtures} onPair={addFixture} />}
        </View>
        {isToBePlayed && isWholeDate(date) && date < today() && (
          <Notice kind="warning" text="This date is in the past. Only an admin can start a game so late." />
        )}
      </FormCard>
      <Fixtures rows={rows} isEdited={isDirty || isSubmitted} />
      {!hasTeams && <Notice text="A fixture needs two approved teams. Approve them under Registrations." />}
      <View className="gap-2 sm:flex-row">
        {hasTeams && (
          <Button
            label="Add a fixture"
            icon="add"
            variant="quiet"
            className="sm:flex-1"
            onPress={() => addFixture()}
          />
        )}
        {otherDays.length > 0 && (
          <Button
            label="Move a game here"
            aria-label="Move a game here from another day"
            icon="swap"
            variant="quiet"
            className="sm:flex-1"
            onPress={() => setMoving(true)}
          />
        )}
      </View>
      {isMoving && (
        <MoveGameSheet
          seasonId={seasonId}
          dayId={dayId}
          days={otherDays}
          takenIds={listedIds}
          onPick={moveHere}
          onClose={() => setMoving(false)}
        />
      )}
    </Page>
  );
}
