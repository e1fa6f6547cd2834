import { PLAY_RULES, type Attendee } from "@flag-league/domain";
import { memo } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { filling, ruledOutOf, type Blank } from "../intents";
import { presentFor } from "../shirts";
import { teamsOf, type Team } from "../sides";
import { useLayout } from "../use-layout";
import { useSteady } from "../use-steady";
import type { ViewProps } from "../views";
import { JerseyArea, JerseyGrid } from "./JerseyGrid";
import { TeamButton, TeamButtons, ViewHeading } from "./ViewParts";

type ChoicesProps = {
  sides: { team: Team; players: Attendee[] }[];
  leftOut?: string;
  onPick(teamId: string, userId?: string): void;
  onLateArrival(): void;
  onOtherNumber(teamId: string): void;
};

/** The same for every play, so it is drawn once and waits behind the scoreboard. */
const Choices = memo(function Choices({
  sides,
  leftOut,
  onPick,
  onLateArrival,
  onOtherNumber,
}: ChoicesProps) {
  const { sideColumns } = useLayout();
  return (
    <>
      <JerseyArea>
        {sides.map((side) => (
          <JerseyGrid
            key={side.team.side}
            {...side}
            mostColumns={sideColumns}
            leftOut={leftOut}
            onPick={({ teamId, userId }) => onPick(teamId, userId)}
          />
        ))}
      </JerseyArea>
      <View className="flex-row gap-2">
        {sides.map(({ team }) => (
          <TeamButtons key={team.side} team={team}>
            <TeamButton team={team} label="No player" onPress={() => onPick(team.teamId)} />
            <TeamButton team={team} label="Late arrival" onPress={onLateArrival} />
            <TeamButton team={team} label="Other number" onPress={() => onOtherNumber(team.teamId)} />
          </TeamButtons>
        ))}
      </View>
    </>
  );
});

export function JerseyPicker({ sheet, controls, blank }: ViewProps & { blank: Blank }) {
  const { label, roles } = PLAY_RULES[blank.type];
  const sides = teamsOf(sheet)
    .filter(({ teamId }) => blank.kind === "play" || teamId === blank.teamId)
    .map((team) => ({ team, players: presentFor(sheet, team.teamId) }));
  return (
    <View className="flex-1 gap-1">
      <ViewHeading
        title={`${label}: ${roles[blank.kind === "play" ? 0 : blank.position]}?`}
        onCancel={controls.back}
      />
      <Choices
        sides={useSteady(sides)}
        leftOut={ruledOutOf(sheet, blank)}
        onPick={useLatestCallback((teamId: string, userId?: string) =>
          controls.finish(filling(sheet, blank, teamId, userId)),
        )}
        onLateArrival={useLatestCallback(() => controls.open({ name: "checkIn" }))}
        onOtherNumber={useLatestCallback((teamId: string) =>
          controls.open({ name: "keypad", teamId, blank }),
        )}
      />
    </View>
  );
}
