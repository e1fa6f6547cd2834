import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import { useActor } from "@/api";
import { useHasAssignments } from "@/queue";
import { withBoundary } from "./ScreenBoundary";
import { TabBar } from "./TabBar";

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function RoleTabs() {
  const { roles } = useActor();
  // An admin can be given a game without being one of the season's referees.
  const hasAssignments = useHasAssignments() && roles.admin.length > 0;
  return (
    <Tabs
      screenLayout={withBoundary}
      backBehavior="history"
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={roles.admin.length > 0}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
      <Tabs.Protected guard={roles.coach.length > 0}>
        <Tabs.Screen name="coach" />
      </Tabs.Protected>
      <Tabs.Protected guard={roles.player.length > 0}>
        <Tabs.Screen name="player" />
      </Tabs.Protected>
      <Tabs.Protected guard={roles.referee.length > 0 || hasAssignments}>
        <Tabs.Screen name="referee" />
      </Tabs.Protected>
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
