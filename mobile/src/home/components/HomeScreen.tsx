import { INVITE_PHRASES, inviteStep, type Endpoints, type ReplyOf } from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import {
  AppText,
  Backdrop,
  COLUMN,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  PageBody,
  Section,
  Wordmark,
} from "@/components/ui";
import { Bell, NewsList } from "@/feed";
import { FixtureList } from "@/game";
import { UnsentGames } from "@/sync";
import { ToneContext } from "@/theme";
import { useHome } from "../hooks";
import { LeagueList, TeamList } from "./Memberships";
import { StartActions } from "./StartActions";

function HomeSections({ leagues, teams, games, invites, feed }: ReplyOf<Endpoints["home"]>) {
  return (
    <>
      {invites.length > 0 && (
        <Section title="Invites">
          <ListCard>
            {invites.map((invite) => (
              <ListRow
                key={invite.id}
                icon="invite"
                title={`${invite.inviterName} invited you to ${INVITE_PHRASES[invite.kind]} ${invite.scopeName}`}
                detail={inviteStep(invite)}
                onPress={() => router.push(`/invite?id=${invite.id}`)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {leagues.length === 0 && teams.length > 0 && (
        <Section title="Your teams">
          <TeamList teams={teams} />
        </Section>
      )}
      {leagues.length === 0 ? (
        <Section title="Get started">
          <StartActions />
        </Section>
      ) : (
        <>
          <Section title="Upcoming games">
            {games.length > 0 ? (
              <FixtureList games={games} step={3} />
            ) : (
              <Notice text="You have no games coming up." />
            )}
          </Section>
          <Section title="Your leagues">
            <LeagueList leagues={leagues} pathOf={({ id }) => `/leagues/${id}`} />
          </Section>
        </>
      )}
      {feed.length > 0 && (
        <Section title="Latest">
          <NewsList items={feed} />
        </Section>
      )}
    </>
  );
}

export function HomeScreen() {
  const home = useHome();
  return (
    <Backdrop>
      <View className={`${COLUMN} gap-1 pb-5 pt-3`}>
        <View className="flex-row items-center justify-between">
          <Wordmark />
          <Bell />
        </View>
        <AppText variant="display" role="heading" aria-level={1} numberOfLines={1}>
          {home.data ? `Hello, ${home.data.displayName.split(" ")[0]}` : "Hello"}
        </AppText>
      </View>
      <ToneContext value="light">
        <View className="flex-1 overflow-hidden rounded-t-lead bg-day-ground pt-1">
          <PageBody>
            <UnsentGames />
            <Loaded query={home}>{(data) => <HomeSections {...data} />}</Loaded>
          </PageBody>
        </View>
      </ToneContext>
    </Backdrop>
  );
}
