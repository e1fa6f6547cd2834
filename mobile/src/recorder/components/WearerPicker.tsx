import type { Attendee } from "@flag-league/domain";
import { View } from "react-native";
import { checkInListNow } from "../clock";
import { checkingIn, ruledOutOf } from "../intents";
import { marksToWear, wearerOf } from "../shirts";
import { teamOf } from "../sides";
import { useLayout } from "../use-layout";
import type { ViewNamed, ViewProps } from "../views";
import { JerseyArea, JerseyGrid } from "./JerseyGrid";
import { ViewHeading } from "./ViewParts";

/** Which of a team's players wears a number in this game. */
export function WearerPicker({ sheet, controls, view }: ViewProps & { view: ViewNamed<"wearer"> }) {
  const { teamId, jersey, blank } = view;
  const { sideColumns } = useLayout();
  const wearer = wearerOf(sheet, teamId, jersey);

  function pick(player: Attendee): void {
    const marks = marksToWear(sheet, player, jersey);
    if (marks) controls.finish(...checkingIn(sheet, marks, blank));
    else controls.showProblem(`There is no free shirt to swap. First give #${jersey} another number.`);
  }

  return (
    <View className="flex-1 gap-1">
      <ViewHeading
        title={`Who wears #${jersey}?`}
        detail={
          wearer
            ? `They swap with ${wearer.walkOn ? "the walk-on" : wearer.displayName}`
            : "In this game only"
        }
        onCancel={controls.back}
      />
      <JerseyArea>
        <JerseyGrid
          team={teamOf(sheet, teamId)}
          players={checkInListNow(sheet, teamId)}
          mostColumns={sideColumns}
          leftOut={blank && ruledOutOf(sheet, blank)}
          byName
          onPick={pick}
        />
      </JerseyArea>
    </View>
  );
}
