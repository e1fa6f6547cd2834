import type { GameSummary } from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { useActor } from "@/api";
import { Button, ListCard, ListRow, Loaded, Notice, Page, Section } from "@/components/ui";
import { FixtureList } from "@/game";
import { useHome } from "../hooks";
import { LeagueList, TeamList } from "./Memberships";

function NextGames({ games }: { games: GameSummary[] }) {
  return (
    <Section title="Next games">
      {games.length > 0 ? <FixtureList games={games} /> : <Notice text="No games are coming up." />}
    </Section>
  );
}

export function AdminScreen() {
  const { admin } = useActor().roles;
  return (
    <Page title="Your leagues">
      <Loaded query={useHome()}>
        {({ leagues, gamesByRole }) => (
          <>
            <View className="gap-2">
              <LeagueList
                leagues={leagues.filter(({ id }) => admin.includes(id))}
                pathOf={({ season }) => `/seasons/${season.id}`}
              />
              <Button
                label="Create a league"
                icon="add"
                variant="quiet"
                onPress={() => router.push("/leagues/new")}
              />
            </View>
            <NextGames games={gamesByRole.admin} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function TeamsScreen({ role }: { role: "coach" | "player" }) {
  const { userId, roles } = useActor();
  const teamIds = roles[role];
  return (
    <Page title={role === "coach" ? "Teams you coach" : "Your teams"}>
      <Loaded query={useHome()}>
        {({ teams, gamesByRole }) => (
          <>
            <View className="gap-2">
              <TeamList teams={teams.filter(({ id }) => teamIds.includes(id))} />
              {role === "coach" ? (
                <View className="flex-row gap-2">
                  <Button
                    label="Create a team"
                    variant="quiet"
                    className="flex-1"
                    onPress={() => router.push("/teams/new")}
                  />
                  <Button label="Join a league" className="flex-1" onPress={() => router.push("/join")} />
                </View>
              ) : (
                <ListCard>
                  <ListRow
                    icon="chart"
                    title="My stats"
                    detail="By season and by game"
                    onPress={() => router.push(`/players/${userId}`)}
                  />
                </ListCard>
              )}
            </View>
            <NextGames games={gamesByRole[role]} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
