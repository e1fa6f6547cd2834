import { PLAY_RULES, playersOf, type Play } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { describeNoShow, describePlay } from "@/game";
import { classes } from "@/lib/classes";
import { showDayAndTime } from "@/lib/dates";
import { blankIn } from "../intents";
import { teamOf } from "../sides";
import type { ViewProps } from "../views";
import { ONE_LINE } from "./ViewParts";

const UNDO = (
  <View className="flex-row items-center gap-1">
    <Icon name="undo" size={16} />
    <AppText variant="label" allowFontScaling={false}>
      Undo
    </AppText>
  </View>
);

function TwoLines({ title, detail }: { title: string; detail: string }) {
  return (
    <View className="flex-1">
      <AppText variant="label" {...ONE_LINE}>
        {title}
      </AppText>
      <AppText variant="caption" ink="muted" {...ONE_LINE}>
        {detail}
      </AppText>
    </View>
  );
}

function Latest({ sheet, controls }: ViewProps) {
  const play = sheet.plays.findLast(({ undone }) => !undone);
  if (!play) {
    const noShow = describeNoShow(sheet, sheet.noShowTeamIds);
    const title = sheet.state === "scheduled" ? "Tap each player who is here" : "No plays yet";
    return noShow ? (
      <TwoLines title="No-show reported" detail={noShow} />
    ) : (
      <TwoLines title={title} detail={`${showDayAndTime(sheet.startsAt)} · ${sheet.field}`} />
    );
  }
  const { label, players } = describePlay(sheet, play);
  const lines = <TwoLines title={`${label} · ${teamOf(sheet, play.teamId).shortName}`} detail={players} />;
  const position = playersOf(play).indexOf(undefined);
  const missing = PLAY_RULES[play.type].roles[position];
  if (!missing) return lines;
  return (
    <Touchable
      role="button"
      aria-label={`Add ${missing}`}
      onPress={() => controls.open({ name: "picker", blank: blankIn(play, position) })}
      className="h-12 flex-1 flex-row items-center gap-1 active:opacity-60"
    >
      {lines}
      <Icon name="addPerson" size={18} ink="muted" />
    </Touchable>
  );
}

function UndoButton({ sheet, controls, play }: ViewProps & { play?: Play }) {
  const what = play && describePlay(sheet, play).short;
  return (
    <Touchable
      role="button"
      aria-label={what ? `Undo ${what}` : "Undo"}
      disabled={!play}
      onPress={() => play && controls.act({ kind: "undo", playClientId: play.clientId })}
      className={classes(
        "h-12 w-28 items-center justify-center rounded-button bg-white/10 active:bg-white/20",
        !play && "opacity-40",
      )}
    >
      {UNDO}
      {what && (
        <AppText variant="caption" numberOfLines={1} allowFontScaling={false}>
          {what}
        </AppText>
      )}
    </Touchable>
  );
}

type LastPlayProps = ViewProps & { toUndo?: Play; problem?: string };

/** The last play and Undo. A problem takes the play's place, so that saying it moves nothing. */
export function LastPlay({ toUndo, problem, ...props }: LastPlayProps) {
  return (
    <View
      className={classes(
        "h-[52px] flex-row items-center gap-2 rounded-field pl-3 pr-0.5",
        problem ? "bg-alarm-onDay" : "bg-night-card",
      )}
    >
      {problem ? (
        <AppText role="alert" variant="caption" numberOfLines={3} allowFontScaling={false} className="flex-1">
          {problem}
        </AppText>
      ) : (
        <Latest {...props} />
      )}
      {props.sheet.state === "live" && <UndoButton {...props} play={toUndo} />}
    </View>
  );
}
