import {
  compareNames,
  countOf,
  endpoints,
  findDoubleBookings,
  fixtureTitle,
  type Person,
  type ScheduledDay,
} from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { useFieldArray, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useApiForm, useRead, write } from "@/api";
import {
  Button,
  FormCard,
  Loaded,
  MomentField,
  Notice,
  Page,
  Select,
  SubmitButton,
  TextField,
  useLeaveGuard,
} from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { newId, useCreationId } from "@/lib/new-id";
import { toast } from "@/lib/toast";
import { useParam } from "@/lib/url-state";
import { useMatchDays } from "../hooks";
import { bookingOf, draftOfDay, draftOfGame, matchDayForm, nextFixtureDraft } from "../match-day-draft";
import { refereeOptions } from "../referee-options";
import { ChangedMeanwhile } from "./ChangedMeanwhile";
import { FixtureFields } from "./FixtureFields";

const FIRST_FIELDS = ["Field 1", "Field 2", "Field 3"];

type EditorProps = AdminSeason & { dayId: string; days: ScheduledDay[]; officials: Person[] };

function Editor({ season, league, dayId, days, officials }: EditorProps) {
  const stored = draftOfDay(days, dayId, season.id);
  const form = useApiForm(matchDayForm, stored, async (body) => {
    const { number } = await write(endpoints.saveMatchDay, { body });
    toast("good", `Match day ${number} saved`);
    leave(() => router.dismissTo(`/seasons/${season.id}/match-days?day=${dayId}`));
  });
  const leave = useLeaveGuard(form);
  const list = useFieldArray({ control: form.control, name: "fixtures", keyName: "key" });
  const [date, fixtures, revision] = useWatch({
    control: form.control,
    name: ["date", "fixtures", "revision"],
  });
  // Our own save changes it too, just before this screen closes.
  const isEditing = useIsFocused() && !form.formState.isSubmitting;

  const games = days.flatMap((day) => day.games).filter(({ state }) => state !== "cancelled");
  const unlisted = games.filter(({ id }) => !fixtures.some((fixture) => fixture.id === id));
  const elsewhere = unlisted.filter(({ matchDayId }) => matchDayId !== dayId);
  const leftOut = unlisted.length - elsewhere.length;
  const teams = season.teams.map(({ id, name }) => ({ value: id, label: name }));
  const fieldNames = [
    ...new Set([...FIRST_FIELDS, ...[...games, ...fixtures].map(({ field }) => field)]),
  ].sort(compareNames);
  const fields = fieldNames.map((field) => ({ value: field, label: field }));

  const bookings = fixtures.map((fixture) => bookingOf(date, fixture)).filter(({ startsAt }) => startsAt);
  const nameOf = (id: string) =>
    [...teams, ...refereeOptions(officials)].find(({ value }) => value === id)?.label ?? "A referee";
  const clashes = findDoubleBookings(
    bookings,
    elsewhere.filter(({ state }) => state !== "forfeit"),
    league.gameMinutes,
    nameOf,
  );

  function bringOver(gameId: string): void {
    const game = elsewhere.find(({ id }) => id === gameId);
    if (game) list.append(draftOfGame(game, game.startedAt ? date : undefined));
  }

  return (
    <>
      <FormCard>
        <View className="flex-row gap-3">
          <TextField form={form} name="number" label="Number" kind="number" className="w-20" />
          <MomentField form={form} name="date" label="Date" mode="date" className="flex-1" />
        </View>
      </FormCard>
      {list.fields.map(({ key, id }, index) => {
        const game = games.find((candidate) => candidate.id === id);
        const warnings = [
          ...new Set(clashes.filter(({ gameIds }) => gameIds.includes(id)).map(({ message }) => message)),
        ];
        const options = { teams, fields, referees: refereeOptions(officials, game) };
        return (
          <FixtureFields
            key={key}
            form={form}
            index={index}
            game={game}
            options={options}
            warnings={warnings}
            onRemove={() => list.remove(index)}
          />
        );
      })}
      {teams.length < 2 ? (
        <Notice text="A fixture needs two approved teams. Approve them under Registrations." />
      ) : (
        <Button
          label="Add a fixture"
          icon="add"
          variant="quiet"
          onPress={() => list.append(nextFixtureDraft(newId(), fixtures.at(-1), league.gameMinutes))}
        />
      )}
      {elsewhere.length > 0 && (
        <FormCard>
          <Select
            label="Move a game here from another day"
            options={elsewhere.map((game) => ({
              value: game.id,
              label: `Day ${game.matchDayNumber}: ${fixtureTitle(game)}`,
            }))}
            value={null}
            onChange={bringOver}
          />
        </FormCard>
      )}
      {leftOut > 0 && (
        <Notice
          kind="warning"
          text={`Saving cancels ${countOf(leftOut, "game")} that this list leaves out.`}
        />
      )}
      {isEditing && revision && revision !== stored.revision ? (
        <ChangedMeanwhile
          onLoad={() => form.reset(stored)}
          onKeep={() => form.setValue("revision", stored.revision)}
        />
      ) : (
        <SubmitButton form={form} label="Save match day" />
      )}
    </>
  );
}

export function MatchDayEditorScreen(props: AdminSeason) {
  const { season, league, subtitle, isClosed } = props;
  const [editedId, newDayId] = [useParam("day"), useCreationId()];
  const schedule = useMatchDays(season.id);
  const referees = useRead(endpoints.referees, { params: { id: season.id } });
  const officials = [...(referees.data?.referees ?? []), ...league.admins];
  return (
    <Page title={editedId ? "Edit match day" : "New match day"} subtitle={subtitle}>
      {isClosed ? (
        <Notice text="This season is closed and read-only." />
      ) : (
        <Loaded query={schedule} fresh>
          {({ matchDays }) => (
            <Editor {...props} dayId={editedId ?? newDayId} days={matchDays} officials={officials} />
          )}
        </Loaded>
      )}
    </Page>
  );
}
