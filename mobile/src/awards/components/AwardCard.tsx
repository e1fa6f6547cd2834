import { awardTitle, endpoints, inSentence, type Award } from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { write } from "@/api";
import { AppText, Avatar, Badge, Button, Card, Notice, ReasonSheet, Touchable } from "@/components/ui";
import { showDate } from "@/lib/dates";
import { describeFlag } from "../explain";

type AwardCardProps = {
  award: Award;
  revocable?: boolean;
  /** A card does not lead to the page that it is on, or to one that its reader cannot open. */
  leadsTo?: readonly ("player" | "explanation")[];
};

const HEAD = "flex-row items-center gap-3";

export function AwardCard({ award, revocable, leadsTo = ["player", "explanation"] }: AwardCardProps) {
  const [isRevoking, setRevoking] = useState(false);
  const { id, userId, seasonId, displayName, photoUrl, rating, revokedAt } = award;
  const title = awardTitle(award.category, award.matchDayNumber);
  const [explains, revokes] = [leadsTo.includes("explanation"), revocable && !revokedAt];
  const winner = (
    <>
      <Avatar name={displayName} photoUrl={photoUrl} size={48} />
      <View className="flex-1">
        <AppText variant="overline" ink={revokedAt ? "muted" : "gold"}>
          {title}
        </AppText>
        <AppText
          variant="heading"
          ink={revokedAt ? "muted" : "plain"}
          className={revokedAt ? "line-through" : ""}
        >
          {displayName}
        </AppText>
      </View>
      {revokedAt && <Badge label="Revoked" ink="danger" />}
    </>
  );
  return (
    <Card role="group" aria-label={`${title}: ${displayName}`}>
      {leadsTo.includes("player") ? (
        <Touchable
          role="button"
          onPress={() => router.push(`/players/${userId}?seasonId=${seasonId}`)}
          className={`${HEAD} active:opacity-60`}
        >
          {winner}
        </Touchable>
      ) : (
        <View className={HEAD}>{winner}</View>
      )}
      <AppText variant="caption" ink="muted">
        Rating {rating}. Given by {award.awardedByName}, {showDate(award.awardedAt)}.
        {revokedAt && `\nRevoked by ${award.revokedByName}, ${showDate(revokedAt)}: ${award.revokeReason}`}
      </AppText>
      {award.flagged && !revokedAt && <Notice kind="warning" text={describeFlag(award)} />}
      {(explains || revokes) && (
        <View className="flex-row gap-3">
          {explains && (
            <Button
              label="Why this player"
              variant="quiet"
              size="small"
              className="flex-1 md:flex-none"
              onPress={() => router.push(`/awards/${id}`)}
            />
          )}
          {revokes && (
            <Button label="Revoke" variant="danger" size="small" onPress={() => setRevoking(true)} />
          )}
        </View>
      )}
      {isRevoking && (
        <ReasonSheet
          title="Revoke this award"
          text={`${displayName} can then win again, and the ${inSentence(title)} can be given again. The history keeps both.`}
          action="Revoke award"
          save={(reason) => write(endpoints.revokeAward, { params: { id }, body: { reason } })}
          onClose={() => setRevoking(false)}
        />
      )}
    </Card>
  );
}
