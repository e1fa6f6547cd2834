import { memo } from "react";
import { View } from "react-native";
import { useActor } from "@/api";
import { AppText, Touchable } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import { filling, ruledOutOf } from "../intents";
import { offersOf, type JerseyOffer, type Shortcut } from "../offers";
import { presentFor } from "../shirts";
import { teamOf, teamsOf, type Team } from "../sides";
import { useLayout } from "../use-layout";
import { useSteady } from "../use-steady";
import type { Controls, ViewProps } from "../views";
import { JerseyArea, JerseyGrid } from "./JerseyGrid";
import { ONE_LINE, TeamButton } from "./ViewParts";

type ShortcutButtonProps = Pick<Controls, "act"> & {
  play: "Pass" | "Touchdown";
  shortcut: Shortcut;
  side: Team["side"];
  /** For a button that both teams can have at once. */
  teamName?: string;
};

const ShortcutButton = memo(function ShortcutButton({
  play,
  shortcut,
  side,
  teamName,
  act,
}: ShortcutButtonProps) {
  const { fill, onFill } = SIDE_COLOURS[side];
  const label = `${play} by #${shortcut.player.jersey}`;
  return (
    <Touchable
      role="button"
      instant
      aria-label={teamName ? `${label}, ${teamName}` : label}
      onPress={() => act(shortcut.intent)}
      className={`h-12 flex-1 items-center justify-center rounded-full px-3 ${fill}`}
    >
      <AppText variant="strong" ink={onFill} allowFontScaling={false} className="text-center">
        {label.replace("by ", "by\u00a0")}
      </AppText>
    </Touchable>
  );
});

type FollowUpProps = ViewProps & { offer: JerseyOffer; touchdown?: Shortcut };

function FollowUp({ sheet, controls, offer: { heading, teamId, blank }, touchdown }: FollowUpProps) {
  const { offerColumns } = useLayout();
  const team = teamOf(sheet, teamId);
  return (
    <>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 pl-2">
          <AppText variant="strong" role="heading" aria-level={2} {...ONE_LINE}>
            {heading}
          </AppText>
          <AppText variant="caption" ink={SIDE_COLOURS[team.side].text} {...ONE_LINE}>
            {team.shortName}
          </AppText>
        </View>
        {touchdown && (
          <ShortcutButton
            play="Touchdown"
            shortcut={touchdown}
            side={teamOf(sheet, touchdown.player.teamId).side}
            act={controls.act}
          />
        )}
        <TeamButton
          team={team}
          label="Other number"
          className="w-16"
          onPress={() => controls.open({ name: "keypad", teamId, blank })}
        />
      </View>
      <JerseyArea>
        <JerseyGrid
          team={team}
          players={presentFor(sheet, teamId)}
          mostColumns={offerColumns}
          leftOut={ruledOutOf(sheet, blank)}
          onPick={({ userId }) => controls.act(filling(sheet, blank, teamId, userId))}
        />
      </JerseyArea>
    </>
  );
}

/** What is likely next, each one tap away. None of it needs an answer. */
export function OfferPanel({ sheet, controls }: ViewProps) {
  const { passes, jerseys, touchdown } = useSteady(offersOf(sheet, useActor().userId));
  return (
    <View className="flex-1 gap-1">
      {jerseys ? (
        <FollowUp sheet={sheet} controls={controls} offer={jerseys} touchdown={touchdown} />
      ) : (
        <View className="flex-1 items-center justify-center px-6">
          <AppText variant="row" ink="muted" maxFontSizeMultiplier={1.2} className="text-center">
            Tap a play, then a jersey
          </AppText>
          <AppText variant="caption" ink="muted" maxFontSizeMultiplier={1.2} className="text-center">
            What is likely next appears here, one tap away.
          </AppText>
        </View>
      )}
      <View className="mt-1 h-12 flex-row gap-1">
        {teamsOf(sheet).map(({ teamId, side, name }) => {
          const pass = passes.find(({ player }) => player.teamId === teamId);
          return (
            <View key={side} className="flex-1 flex-row">
              {pass && (
                <ShortcutButton play="Pass" shortcut={pass} side={side} teamName={name} act={controls.act} />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
