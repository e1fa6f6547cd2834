import { fixtureTitle, type GameSummary, type MatchDayPlan, type Person } from "@flag-league/domain";
import { useState } from "react";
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
import { isUnstarted, type MatchDayDraft } from "../match-day-draft";
import { refereeOptions } from "../referee-options";

export type FixtureFieldsProps = {
  form: ApiForm<MatchDayDraft, MatchDayPlan>;
  index: number;
  /** The game as stored, unless the fixture is new. */
  game?: GameSummary;
  choices: { teams: Option[]; fields: Option[]; officials: readonly Person[] };
  isOnDay: boolean;
  warnings: string[];
  onRemove(): void;
};

const COLUMNS = {
  homeTeamId: { label: "Home team", width: "flex-1" },
  awayTeamId: { label: "Away team", width: "flex-1" },
  date: { label: "Kickoff date", width: "w-[164px]" },
  startsAt: { label: "Kickoff", width: "w-[140px]" },
  field: { label: "Field", width: "w-[132px]" },
  refereeId: { label: "Referee", width: "w-[184px]" },
};

/** A fixture's controls, for a card or for a row under headings. */
function partsOf({ form, index, game, choices, warnings, onRemove }: FixtureFieldsProps, inRow: boolean) {
  const bound = (column: keyof typeof COLUMNS, widthInCard = "sm:flex-1") => ({
    form,
    name: `fixtures.${index}.${column}` as const,
    label: COLUMNS[column].label,
    hideLabel: inRow,
    className: inRow ? COLUMNS[column].width : widthInCard,
  });
  const started = isUnstarted(game) ? undefined : game;
  return {
    group: { role: "group", "aria-label": `Fixture ${index + 1}` } as const,
    fixedTeams: started && fixtureTitle(started),
    state: started && <Badge label={STATE_LABELS[started.state]} />,
    teams: (
      <>
        <SelectField {...bound("homeTeamId")} options={choices.teams} />
        <SelectField {...bound("awayTeamId")} options={choices.teams} />
      </>
    ),
    date: <MomentField {...bound("date", "")} mode="date" />,
    place: (
      <>
        <MomentField {...bound("startsAt", "flex-1")} mode="time" />
        <SelectField
          {...bound("field", "flex-1")}
          options={choices.fields}
          typeYourOwn="Type a field’s name"
        />
      </>
    ),
    referee: <SelectField {...bound("refereeId", "")} options={refereeOptions(choices.officials, game)} />,
    remove: !started && (
      <Button
        label={`Remove fixture ${index + 1}`}
        icon="trash"
        size="round"
        variant="danger"
        onPress={onRemove}
      />
    ),
    notices: warnings.map((warning) => <Notice key={warning} kind="warning" text={warning} />),
  };
}

/** It has a date of its own on show whenever that is not the match day's. */
export function FixtureCard(props: FixtureFieldsProps) {
  const { group, fixedTeams, state, teams, date, place, referee, remove, notices } = partsOf(props, false);
  const [showsDate, setShowsDate] = useState(!props.isOnDay);
  if (!showsDate && !props.isOnDay) setShowsDate(true);
  return (
    <View {...group}>
      <FormCard>
        <View className="min-h-12 flex-row items-center gap-2">
          <AppText variant="heading" className="flex-1">
            {fixedTeams ?? group["aria-label"]}
          </AppText>
          {state}
          {!showsDate && (
            <Button
              label={`Another date for fixture ${props.index + 1}`}
              icon="calendar"
              size="round"
              variant="quiet"
              onPress={() => setShowsDate(true)}
            />
          )}
          {remove}
        </View>
        {!fixedTeams && <View className="gap-4 sm:flex-row">{teams}</View>}
        {showsDate && date}
        <View className="flex-row gap-2 sm:gap-4">{place}</View>
        {referee}
        {notices}
      </FormCard>
    </View>
  );
}

export function FixtureHeadings() {
  return (
    <View aria-hidden className="flex-row gap-2 pr-14">
      {Object.values(COLUMNS).map(({ label, width }) => (
        <AppText key={label} variant="label" ink="muted" className={width}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

export function FixtureTableRow(props: FixtureFieldsProps) {
  const { group, fixedTeams, state, teams, date, place, referee, remove, notices } = partsOf(props, true);
  return (
    <View {...group} className="gap-2">
      <View className="flex-row items-start gap-2">
        {fixedTeams ? (
          <View className="min-h-14 flex-1 flex-row items-center gap-2 px-1">
            <AppText variant="row" className="flex-1">
              {fixedTeams}
            </AppText>
            {state}
          </View>
        ) : (
          teams
        )}
        {date}
        {place}
        {referee}
        <View className="w-12 pt-1">{remove}</View>
      </View>
      {notices}
    </View>
  );
}
