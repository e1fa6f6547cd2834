import { countOf, scoreLine } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Button, Notice } from "@/components/ui";
import { isUndecided, useRecorder, type Recording, type ReviewChoice, type ReviewItem } from "@/queue";
import { ProblemFrame, useDecision } from "./ProblemFrame";
import { ReviewLine } from "./ReviewLine";

const CHANGED = {
  title: "This game changed on the server",
  text: "Check that no play counts twice. Nothing is sent until you accept, and you can go on recording first.",
};
const RESET = {
  title: "An admin reset this game",
  text: "What you recorded before that is discarded, unless you keep it. Keeping a play starts the game again.",
};

type AllAtOnceProps = {
  text: string;
  items: ReviewItem[];
  labels: Partial<Record<ReviewChoice, string>>;
  onChoose(items: ReviewItem[], choice: ReviewChoice): void;
};

function AllAtOnce({ text, items, labels, onChoose }: AllAtOnceProps) {
  return (
    <Notice text={text}>
      <View className="flex-row gap-2">
        {Object.entries(labels).map(([choice, label]) => (
          <Button
            key={choice}
            label={label}
            size="tight"
            variant={items.every((item) => item.choice === choice) ? "gold" : "quiet"}
            className="flex-1"
            onPress={() => onChoose(items, choice as ReviewChoice)}
          />
        ))}
      </View>
    </Notice>
  );
}

export function ConflictReview({ recording: { sheet }, onLater }: { recording: Recording; onLater(): void }) {
  const { queue } = useRecorder();
  const { decide, failure } = useDecision(sheet.id);
  const review = queue.review(sheet.id);
  if (!review) return null;

  const { items, latest, game } = review;
  const choose = (chosen: ReviewItem[], choice: ReviewChoice) =>
    void queue.choose(sheet.id, Object.fromEntries(chosen.map(({ id }) => [id, choice])));
  const farApart = items.filter(({ options }) => options.includes("both") && !options.includes("one"));
  const onlyMine = items.filter(({ options }) => options.includes("keep"));
  const undecided = items.filter(isUndecided).length;

  const footer = (
    <>
      <AppText variant="strong" ink="gold" numberOfLines={2} className="text-center" aria-live="polite">
        {undecided > 0
          ? `${countOf(undecided, "choice")} left to make`
          : `Result: ${scoreLine(queue.sheetAfter(review))}`}
      </AppText>
      <View className="flex-row gap-2">
        <Button label="Later" variant="quiet" onPress={onLater} />
        <Button
          label="Accept and send"
          className="flex-1"
          disabled={undecided > 0}
          onPress={() => decide(queue.settle(review))}
        />
      </View>
    </>
  );

  return (
    <ProblemFrame {...(review.wasReset ? RESET : CHANGED)} failure={failure} footer={footer}>
      {farApart.length > 0 && (
        <AllAtOnce
          text={`${countOf(farApart.length, "pair of plays is", "pairs of plays are")} alike, but more than two minutes apart. Did you both record the same plays, or different ones?`}
          items={farApart}
          labels={{ both: "Keep both", mine: "Use mine", theirs: "Use theirs" }}
          onChoose={choose}
        />
      )}
      {latest.resets > game.sheet.resets && onlyMine.length > 1 && (
        <AllAtOnce
          text={`The game was reset, and ${onlyMine.length} plays are only on this phone.`}
          items={onlyMine}
          labels={{ keep: "Keep all", discard: "Discard all" }}
          onChoose={choose}
        />
      )}
      {items.map((item) => (
        <ReviewLine
          key={item.id}
          item={item}
          mySheet={sheet}
          latest={latest}
          onChoose={(choice) => choose([item], choice)}
        />
      ))}
    </ProblemFrame>
  );
}
