import { router } from "expo-router";
import { View } from "react-native";
import { AppText, Button } from "@/components/ui";
import { useNotificationPages } from "../use-notifications";

const MOST_COUNTED = 9;

export function Bell() {
  const count = useNotificationPages().data?.pages[0]?.unreadCount ?? 0;
  return (
    <View>
      <Button
        label="Notifications"
        icon="bell"
        size="round"
        variant="quiet"
        onPress={() => router.push("/notifications")}
      />
      {count > 0 && (
        <View
          accessible
          role="img"
          aria-label={`${count} unread`}
          className="pointer-events-none absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-gold-400 px-1"
        >
          <AppText variant="column" ink="onGold">
            {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}
