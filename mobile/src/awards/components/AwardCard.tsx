import { awardTitle, endpoints, inSentence, type Award } from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { write } from "@/api";
import { AppText, Avatar, Badge, Button, Card, Notice, ReasonSheet } from "@/components/ui";
import { showDayAndTime } from "@/lib/dates";
import { describeFlag } from "../explain";

export function AwardCard({ award, revocable }: { award: Award; revocable?: boolean }) {
  const [isRevoking, setRevoking] = useState(false);
  const { id, userId, seasonId, displayName, photoUrl, rating, revokedAt } = award;
  const title = awardTitle(award.category, award.matchDayNumber);
  return (
    <Card role="group" aria-label={`${title}: ${displayName}`}>
      <Pressable
        role="button"
        onPress={() => router.navigate(`/players/${userId}?season=${seasonId}`)}
        className="flex-row items-center gap-3 active:opacity-60"
      >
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
      </Pressable>
      <View className="flex-row items-center gap-3">
        <AppText variant="caption" ink="muted" className="flex-1">
          Rating {rating}. Given by {award.awardedByName}, {showDayAndTime(award.awardedAt)}.
          {revokedAt &&
            `\nRevoked by ${award.revokedByName}, ${showDayAndTime(revokedAt)}: ${award.revokeReason}`}
        </AppText>
        {revocable && !revokedAt && (
          <Button label="Revoke" variant="danger" size="small" onPress={() => setRevoking(true)} />
        )}
      </View>
      {award.flagged && !revokedAt && <Notice kind="warning" text={describeFlag(award)} />}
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
