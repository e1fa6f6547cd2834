import { marksFor, odditiesOf, refuseAction, type Attendee } from "@flag-league/domain";
import { View } from "react-native";
import { useActor, useIsOnline } from "@/api";
import { askFirst, Button } from "@/components/ui";
import { checkInListNow, timeNow } from "../clock";
import { marksForAllPresent, wearerOf } from "../shirts";
import { teamsOf } from "../sides";
import { useLayout } from "../use-layout";
import type { ViewProps } from "../views";
import { JerseyArea, JerseyGrid } from "./JerseyGrid";
import { TeamButton, TeamButtons, ViewHeading } from "./ViewParts";

const START_UNCHECKED =
  "With no signal, this phone cannot tell whether that has changed. You can record anyway: if the server refuses, your sheet waits until an admin starts the game.";

type CheckInProps = ViewProps & { onDone(): void };

function StartButton({ sheet, controls, onDone }: CheckInProps) {
  const [actor, isOnline] = [useActor(), useIsOnline()];
  function start(): void {
    controls.act({ kind: "start" });
    onDone();
  }
  function warnThenStart(): void {
    const refusal = refuseAction(sheet, { kind: "start", clientId: "", at: timeNow() }, actor);
    if (refusal && isOnline) return controls.showProblem(refusal.message);
    const warnings = [
      ...odditiesOf(sheet).flatMap(({ kind, text }) => (kind === "shortSide" ? text : [])),
      ...(refusal ? [refusal.message, START_UNCHECKED] : []),
    ];
    if (warnings.length === 0) start();
    else askFirst({ title: "Before you start", text: warnings.join(" "), yes: "Start anyway", onYes: start });
  }
  return <Button label="Start game" className="flex-1" onPress={warnThenStart} />;
}

export function CheckIn({ sheet, controls, onDone }: CheckInProps) {
  const { sideColumns, isSideways } = useLayout();
  const sides = teamsOf(sheet).map((team) => ({ team, players: checkInListNow(sheet, team.teamId) }));

  function toggle(player: Attendee): void {
    const { teamId, jersey, present } = player;
    if (!present && wearerOf(sheet, teamId, jersey)) controls.open({ name: "keypad", teamId, player });
    else controls.act({ kind: "attendance", marks: marksFor(player, { present: !present }) });
  }

  const heading = <ViewHeading title="Check-in" />;
  return (
    <View className="flex-1 gap-1">
      {!isSideways && heading}
      <JerseyArea>
        {sides.map((side) => (
          <JerseyGrid
            key={side.team.side}
            {...side}
            mostColumns={sideColumns}
            checksIn
            byName
            onPick={toggle}
          />
        ))}
      </JerseyArea>
      <View className="flex-row gap-2">
        {sides.map(({ team, players }) => {
          const present = players.filter((player) => player.present);
          const marks = marksForAllPresent(sheet, players);
          const walkOn = present.find((player) => player.walkOn);
          return (
            <TeamButtons
              key={team.side}
              team={team}
              caption={`${present.length} of ${players.length} present`}
            >
              <TeamButton
                team={team}
                label="All present"
                disabled={marks.length === 0}
                onPress={() => controls.act({ kind: "attendance", marks })}
              />
              <TeamButton
                team={team}
                label="Other number"
                onPress={() => controls.open({ name: "keypad", teamId: team.teamId })}
              />
              {walkOn && (
                <TeamButton
                  team={team}
                  label={`Who is #${walkOn.jersey}?`}
                  onPress={() => controls.open({ name: "walkOn", walkOn })}
                />
              )}
            </TeamButtons>
          );
        })}
      </View>
      <View className="flex-row items-center gap-2 pt-1">
        {isSideways && <View className="flex-1">{heading}</View>}
        <Button label="No-show" variant="quiet" onPress={() => controls.open({ name: "noShow" })} />
        {sheet.state === "scheduled" ? (
          <StartButton sheet={sheet} controls={controls} onDone={onDone} />
        ) : (
          <Button label="Done" className="flex-1" onPress={onDone} />
        )}
      </View>
    </View>
  );
}
