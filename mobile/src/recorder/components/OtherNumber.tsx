import { shirtAndName, type Attendee, type Mark } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import { newId } from "@/lib/new-id";
import { checkInListNow } from "../clock";
import { checkingIn } from "../intents";
import { marksToWear, wearerOf } from "../shirts";
import { teamOf } from "../sides";
import { useLayout } from "../use-layout";
import type { Numbering, ViewNamed, ViewProps } from "../views";
import { NumberPad } from "./NumberPad";
import { RowButton, ViewHeading } from "./ViewParts";

/** Until a digit is typed there is no jersey, and the answers wait. */
type AnswerProps = ViewProps & Numbering & { jersey?: number };

function WhoWearsIt({ sheet, controls, teamId, blank, jersey }: AnswerProps) {
  const listed = checkInListNow(sheet, teamId).filter((player) => player.jersey === jersey);
  const owner = listed.find(({ present }) => present) ?? listed[0];
  const ownMarks = owner && marksToWear(sheet, owner, owner.jersey);
  const checkIn = (marks: Mark[]) => controls.finish(...checkingIn(sheet, marks, blank));
  return (
    <>
      {owner && ownMarks && (
        <RowButton
          variant="gold"
          label={shirtAndName(owner).split(" ", 2).join(" ")}
          onPress={() => checkIn(ownMarks)}
        />
      )}
      {owner?.walkOn && !blank && (
        <RowButton
          label={`Who is #${jersey}?`}
          onPress={() => controls.open({ name: "walkOn", walkOn: owner })}
        />
      )}
      {!owner?.present && !owner?.walkOn && (
        <RowButton
          variant="primary"
          label="A walk-on"
          disabled={jersey === undefined}
          onPress={() => checkIn([{ userId: newId(), teamId, jersey, present: true, walkOn: true }])}
        />
      )}
      <RowButton
        variant="primary"
        label="A player of the team"
        disabled={jersey === undefined}
        onPress={() => jersey !== undefined && controls.open({ name: "wearer", teamId, blank, jersey })}
      />
    </>
  );
}

function CheckInWithIt({ sheet, controls, jersey, player }: AnswerProps & { player: Attendee }) {
  const marks = jersey === undefined ? undefined : marksToWear(sheet, player, jersey);
  return (
    <RowButton
      variant="primary"
      label="Check in with this number"
      disabled={!marks}
      onPress={() => marks && controls.finish({ kind: "attendance", marks })}
    />
  );
}

/** A number that is not on the list, then who wears it. With a `player`, whose own number is being worn: theirs. */
export function OtherNumber({ view, ...props }: ViewProps & { view: ViewNamed<"keypad"> }) {
  const { sheet, controls } = props;
  const { teamId, blank, player } = view;
  const { isSideways } = useLayout();
  const [digits, setDigits] = useState("");
  const team = teamOf(sheet, teamId);
  const jersey = digits === "" ? undefined : Number(digits);
  const inQuestion = jersey ?? player?.jersey;
  const wearer = inQuestion === undefined ? undefined : wearerOf(sheet, teamId, inQuestion);
  const answer = { ...props, teamId, blank, jersey };
  const pad = <NumberPad digits={digits} onChange={setDigits} />;
  return (
    <View className="flex-1 flex-row gap-2">
      <View className="flex-1 justify-between gap-2">
        <ViewHeading
          title={player?.displayName ?? "Other number"}
          detail={team.shortName}
          onCancel={controls.back}
        />
        <View role="status" className="flex-row items-center gap-3 px-2">
          <AppText
            variant="score"
            ink={SIDE_COLOURS[team.side].text}
            allowFontScaling={false}
            className="w-24"
          >
            #{digits}
          </AppText>
          <AppText ink="muted" numberOfLines={2} maxFontSizeMultiplier={1.2} className="flex-1">
            {wearer
              ? `#${wearer.jersey} is worn by ${wearer.walkOn ? "a walk-on" : wearer.displayName}.`
              : digits && !player
                ? "Who wears it?"
                : "Tap the number on the shirt."}
          </AppText>
        </View>
        {!isSideways && pad}
        <View className="h-14 flex-row gap-1">
          {player ? <CheckInWithIt {...answer} player={player} /> : <WhoWearsIt {...answer} />}
        </View>
      </View>
      {isSideways && pad}
    </View>
  );
}
