import type { Play, PlayChange, Sheet } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Card, Chips } from "@/components/ui";
import { describePlay } from "@/game";
import { showTimeToSecond } from "@/lib/dates";
import { isUndecided, type ReviewChoice, type ReviewItem } from "@/queue";

const CHOICE_LABELS: Record<ReviewChoice, string> = {
  keep: "Keep",
  discard: "Discard",
  one: "One play",
  both: "Both",
  mine: "Mine",
  theirs: "Theirs",
};

const CHANGE_LABELS: Record<PlayChange["change"], string> = {
  added: "Theirs",
  undone: "They undid it",
  credited: "Their change",
  missing: "No longer on the server",
};

function Version({ whose, sheet, play, title }: { whose: string; sheet: Sheet; play: Play; title: string }) {
  const ownTitle = titleOf(sheet, play);
  return (
    <View className="flex-1">
      <AppText variant="caption" ink="muted">
        {whose} · {showTimeToSecond(play.createdAt)}
      </AppText>
      <AppText className={play.undone ? "line-through" : undefined}>
        {ownTitle !== title && `${ownTitle}: `}
        {describePlay(sheet, play).players}
      </AppText>
    </View>
  );
}

function titleOf(sheet: Sheet, play: Play): string {
  const { label, team } = describePlay(sheet, play);
  return `${label} · ${team}`;
}

type ReviewLineProps = {
  item: ReviewItem;
  mySheet: Sheet;
  latest: Sheet;
  onChoose(choice: ReviewChoice): void;
};

export function ReviewLine({ item, mySheet, latest, onChoose }: ReviewLineProps) {
  const { mine, theirs, change = "added", isCorrection, options, choice } = item;
  const first = (mine ?? theirs) as Play;
  const title = titleOf(mySheet, first);
  const myLabel = !isCorrection ? "Mine" : mine?.undone ? "I undid it" : "My change";
  return (
    <Card className={isUndecided(item) ? "border border-gold-400/50" : "border border-transparent"}>
      <View className="gap-1">
        <AppText variant="row" ink={first.points > 0 ? "gold" : "plain"}>
          {title}
        </AppText>
        <View className="flex-row gap-3">
          {mine && <Version whose={myLabel} sheet={mySheet} play={mine} title={title} />}
          {theirs && (
            <Version
              whose={CHANGE_LABELS[change]}
              sheet={change === "missing" ? mySheet : latest}
              play={theirs}
              title={title}
            />
          )}
        </View>
      </View>
      {options.length > 0 && (
        <Chips
          label={`${title}, ${showTimeToSecond(item.at)}`}
          options={options.map((value) => ({ value, label: CHOICE_LABELS[value] }))}
          value={choice}
          onChange={onChoose}
        />
      )}
    </Card>
  );
}
