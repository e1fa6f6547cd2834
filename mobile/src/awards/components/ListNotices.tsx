import {
  countOf,
  endpoints,
  fixtureTitle,
  shirtAndName,
  type Gender,
  type MvpList,
} from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { useWrite } from "@/api";
import { AppText, askFirst, Icon, Notice, ShowMore, Touchable } from "@/components/ui";
import { STATE_LABELS } from "@/game";

type Lead = { key: string; title: string; aside: string; onPress(): void };

function NoticeWithLeads({ text, leads }: { text: string; leads: Lead[] }) {
  if (leads.length === 0) return null;
  return (
    <Notice kind="warning" text={text}>
      <View className="-mb-2 -mt-1">
        <ShowMore items={leads} step={2} variant="link">
          {(shown) =>
            shown.map(({ key, title, aside, onPress }) => (
              <Touchable
                key={key}
                role="button"
                onPress={onPress}
                className="min-h-11 flex-row items-center gap-2 border-t border-white/10 py-1 active:opacity-60"
              >
                <AppText variant="label" className="flex-1">
                  {title}
                </AppText>
                <AppText variant="caption" ink="muted">
                  {aside}
                </AppText>
                <Icon name="forward" size={16} ink="muted" />
              </Touchable>
            ))
          }
        </ShowMore>
      </View>
    </Notice>
  );
}

const LISTS: Record<Gender, string> = {
  men: "the men's lists",
  women: "the women's lists",
  other: "neither the men's nor the women's lists",
};

function CategoryChanges({ seasonId, players }: { seasonId: string; players: MvpList["categoryChanges"] }) {
  const adopt = useWrite(endpoints.adoptCategory, { done: "Category corrected" });
  return (
    <NoticeWithLeads
      text={`${countOf(players.length, "profile has", "profiles have")} changed category since the season's first check-in, which is the one that counts.`}
      leads={players.map(({ userId, displayName, gender, profileGender }) => ({
        key: userId,
        title: displayName,
        aside: `Was ${gender}, now ${profileGender}`,
        onPress: () =>
          askFirst({
            title: `Correct ${displayName}'s category?`,
            text: `They will be on ${LISTS[profileGender]} for the whole season, past match days too. An award that this affects is flagged.`,
            yes: "Use the profile's category",
            onYes: () => adopt.run({ params: { id: seasonId, userId }, body: { gender: profileGender } }),
          }),
      }))}
    />
  );
}

/** What could still change a list, each with the way to settle it. */
export function ListNotices({ seasonId, list }: { seasonId: string; list: MvpList }) {
  const { unsettled, unsettledGames, walkOns, categoryChanges } = list;
  const games = unsettledGames.map((game): Lead => ({
    key: game.id,
    title: fixtureTitle(game),
    aside: STATE_LABELS[game.state],
    onPress: () => router.push(`/games/${game.id}`),
  }));
  const laterGames: Lead = {
    key: "later",
    title: countOf(unsettled - games.length, "later game"),
    aside: "Match days",
    onPress: () => router.push(`/seasons/${seasonId}/match-days`),
  };
  return (
    <>
      <NoticeWithLeads
        text={`Provisional: ${countOf(unsettled, "game is", "games are")} not settled.`}
        leads={unsettled > games.length ? [...games, laterGames] : games}
      />
      <NoticeWithLeads
        text={`${countOf(walkOns.length, "walk-on has", "walk-ons have")} a rating, and will be on no list until named.`}
        leads={walkOns.map((walkOn) => ({
          key: walkOn.userId,
          title: `Name ${shirtAndName(walkOn)} of ${walkOn.teamName}`,
          aside: `Rating ${walkOn.rating}`,
          onPress: () => router.push(`/teams/${walkOn.teamId}`),
        }))}
      />
      {categoryChanges.length > 0 && <CategoryChanges seasonId={seasonId} players={categoryChanges} />}
    </>
  );
}
