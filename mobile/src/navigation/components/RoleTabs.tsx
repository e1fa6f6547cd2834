import type { BottomTabBarButtonProps } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import { useWindowDimensions, View, type GestureResponderEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useActor } from "@/api";
import { Icon, Stripes, Touchable, type TouchableProps } from "@/components/ui";
import { useAssignedGames } from "@/queue";
import { COLUMN_WIDTH, FONT_FAMILIES, palette } from "@/theme";
import { withBoundary } from "./ScreenBoundary";

type TabName = "home" | "admin" | "coach" | "player" | "referee" | "account";

const tabOptions = (name: TabName, title: string) => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={focused ? `${name}Filled` : name} size={24} ink={focused ? "gold" : "muted"} />
  ),
});

function TabBarGround() {
  return (
    <View className="flex-1 bg-night-bar">
      <Stripes opacity={0.1} />
    </View>
  );
}

function tabButton({ onPress, ...props }: BottomTabBarButtonProps) {
  function press(event: GestureResponderEvent): void {
    // In a browser a tab is a link, which would load the whole app again.
    event?.preventDefault();
    onPress?.(event);
  }
  return <Touchable {...(props as TouchableProps)} onPress={press} />;
}

export function RoleTabs() {
  const { roles } = useActor();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // An admin can be given a game without being one of the season's referees.
  const hasAssignments = Boolean(useAssignedGames().data?.length) && roles.admin.length > 0;
  return (
    <Tabs
      screenLayout={withBoundary}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.gold[400],
        tabBarInactiveTintColor: palette.night.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.bold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarStyle: {
          height: 64 + bottom,
          paddingTop: 4,
          paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
          borderTopWidth: 0,
        },
        tabBarButton: tabButton,
        tabBarBackground: TabBarGround,
      }}
    >
      <Tabs.Screen name="index" options={tabOptions("home", "Home")} />
      <Tabs.Protected guard={roles.admin.length > 0}>
        <Tabs.Screen name="admin" options={tabOptions("admin", "Admin")} />
      </Tabs.Protected>
      <Tabs.Protected guard={roles.coach.length > 0}>
        <Tabs.Screen name="coach" options={tabOptions("coach", "Coach")} />
      </Tabs.Protected>
      <Tabs.Protected guard={roles.player.length > 0}>
        <Tabs.Screen name="player" options={tabOptions("player", "Player")} />
      </Tabs.Protected>
      <Tabs.Protected guard={roles.referee.length > 0 || hasAssignments}>
        <Tabs.Screen name="referee" options={tabOptions("referee", "Referee")} />
      </Tabs.Protected>
      <Tabs.Screen name="account" options={tabOptions("account", "Account")} />
    </Tabs>
  );
}
