import {
  differenceOf,
  formatRate,
  STAT_NAMES,
  STAT_RULES,
  type ComparedTeam,
  type NamedTeam,
} from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { AppText, Card, EVEN_DIGITS, FormCard, Loaded, Notice, Section, Select } from "@/components/ui";
import { FixtureList } from "@/game";
import { useUrlChoice } from "@/lib/url-state";
import { useComparison } from "../hooks";
import { signed } from "./Tables";

const MEASURES: [string, (team: ComparedTeam) => string | number][] = [
  ["Position", (team) => team.position],
  ["Table points", (team) => team.points],
  ["Won–drawn–lost", (team) => `${team.won}–${team.drawn}–${team.lost}`],
  ["Points for", (team) => team.pointsFor],
  ["Points against", (team) => team.pointsAgainst],
  ["Difference", (team) => signed(differenceOf(team))],
  ...STAT_NAMES.map((name): (typeof MEASURES)[number] => [
    STAT_RULES[name].title,
    (team) => team.stats[name],
  ]),
  ["Attendance", (team) => formatRate(team.attendanceRate)],
];

const nameOf = ({ teamName, withdrawn }: ComparedTeam): string =>
  withdrawn ? `${teamName} (withdrawn)` : teamName;

function Line({
  label,
  first,
  second,
  isHead,
}: {
  label: string;
  first: string | number;
  second: string | number;
  isHead?: boolean;
}) {
  const role = isHead ? "columnheader" : "cell";
  return (
    <View
      role="row"
      className={`min-h-11 flex-row items-center gap-2 ${isHead ? "pb-2" : "border-t border-white/10"}`}
    >
      <AppText role={role} variant="strong" ink="gold" style={EVEN_DIGITS} className="flex-1">
        {first}
      </AppText>
      <AppText
        role={isHead ? role : "rowheader"}
        variant="caption"
        ink="muted"
        className={isHead ? "" : "w-28 text-center"}
      >
        {label}
      </AppText>
      <AppText role={role} variant="strong" ink="action" style={EVEN_DIGITS} className="flex-1 text-right">
        {second}
      </AppText>
    </View>
  );
}

export function TeamComparison({ seasonId, teams }: { seasonId: string; teams: NamedTeam[] }) {
  const options = teams.map(({ id, name }) => ({ value: id, label: name }));
  // Chosen once, so that a team approved or renamed meanwhile does not take their place.
  const [opening] = useState(() => teams.map(({ id }) => id));
  const [firstId = ""] = useUrlChoice("first", options, opening[0]);
  const others = options.filter(({ value }) => value !== firstId);
  const [secondId = firstId, setSecondId] = useUrlChoice(
    "second",
    others,
    opening.find((id) => id !== firstId),
  );
  const setFirstId = (first: string) =>
    router.setParams({ first, second: first === secondId ? firstId : secondId });
  return (
    <>
      <FormCard>
        <View className="gap-4 md:flex-row">
          <Select
            label="First team"
            options={options}
            value={firstId}
            onChange={setFirstId}
            className="md:flex-1"
          />
          <Select
            label="Second team"
            options={others}
            value={secondId}
            onChange={setSecondId}
            className="md:flex-1"
          />
        </View>
      </FormCard>
      <Loaded query={useComparison(seasonId, firstId, secondId)}>
        {({ first, second, meetings }) => (
          <>
            <Card>
              <View role="table" aria-label="Comparison">
                <Line isHead label="v" first={nameOf(first)} second={nameOf(second)} />
                {MEASURES.map(([label, valueOf]) => (
                  <Line key={label} label={label} first={valueOf(first)} second={valueOf(second)} />
                ))}
              </View>
            </Card>
            <Section title="Their games">
              {meetings.length > 0 ? (
                <FixtureList games={meetings} />
              ) : (
                <Notice text="They have no game against each other this season." />
              )}
            </Section>
          </>
        )}
      </Loaded>
    </>
  );
}
