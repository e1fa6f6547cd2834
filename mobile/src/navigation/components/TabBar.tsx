import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, View } from "react-native";
import { AppText, Icon, Stripes, Touchable } from "@/components/ui";

const TABS = {
  index: { icon: "home", title: "Home" },
  admin: { icon: "admin", title: "Admin" },
  coach: { icon: "coach", title: "Coach" },
  player: { icon: "player", title: "Player" },
  referee: { icon: "referee", title: "Referee" },
  account: { icon: "account", title: "Account" },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="bg-night-bar" style={{ paddingBottom: insets.bottom }}>
      <Stripes opacity={0.1} />
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const { icon, title } = TABS[name as keyof typeof TABS];
          const isCurrent = index === state.index;
          const ink = isCurrent ? "gold" : "muted";
          return (
            <Touchable
              key={key}
              // VoiceOver does not know the role "tab".
              role={Platform.OS === "ios" ? "button" : "tab"}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              className="min-h-16 flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon name={isCurrent ? `${icon}Filled` : icon} size={24} ink={ink} />
              <AppText variant="tab" ink={ink} numberOfLines={1}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
