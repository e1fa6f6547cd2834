import type { HistoryEntry, Sheet } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { AppText, Chips, EmptyState, ListCard, Loaded, optionsOf, ShowMore } from "@/components/ui";
import { showDayAndTime } from "@/lib/dates";
import { describeHistory, type HistoryLine } from "../describe-history";
import { useHistory } from "../hooks";

const SCOPES = optionsOf({ changes: "Steps and corrections", all: "Everything" });

/** An action that took longer than this to arrive was tapped with no signal. */
const LATE_MS = 120_000;

function whoAndWhen({ userId, userName, at, receivedAt }: HistoryEntry): string {
  const isLate = at && receivedAt && Date.parse(receivedAt) - Date.parse(at) > LATE_MS;
  const who = userName ?? (userId ? "A former user" : "Automatic");
  return [who, at && showDayAndTime(at), isLate && `arrived ${showDayAndTime(receivedAt)}`]
    .filter(Boolean)
    .join(" · ");
}

function HistoryRow({ line: { entry, title, details, isRoutine } }: { line: HistoryLine }) {
  return (
    <View className="gap-0.5 px-4 py-3">
      <AppText variant="row" ink={isRoutine ? "plain" : "gold"}>
        {title}
      </AppText>
      {details.map((detail) => (
        <AppText key={detail}>{detail}</AppText>
      ))}
      <AppText variant="caption" ink="muted">
        {whoAndWhen(entry)}
      </AppText>
    </View>
  );
}

/** Who did what to this game, and when, the latest first. */
export function GameHistory({ sheet }: { sheet: Sheet }) {
  const [scope, setScope] = useState("changes");
  return (
    <View className="gap-3">
      <Chips label="History" options={SCOPES} value={scope} onChange={setScope} />
      <Loaded query={useHistory(sheet)}>
        {({ actions }) => {
          const lines = describeHistory(sheet, actions).filter(
            ({ isRoutine }) => scope === "all" || !isRoutine,
          );
          if (lines.length === 0)
            return (
              <EmptyState
                icon="clock"
                title="Nothing yet"
                text="Each change to this game is listed here, with who made it."
              />
            );
          return (
            <ShowMore items={lines.reverse()} step={40}>
              {(shown) => (
                <ListCard>
                  {shown.map((line) => (
                    <HistoryRow key={line.entry.clientId} line={line} />
                  ))}
                </ListCard>
              )}
            </ShowMore>
          );
        }}
      </Loaded>
    </View>
  );
}
