import { router } from "expo-router";
import { Button, Page } from "@/components/ui";
import { useNotificationReading } from "../use-notifications";
import { NewsPages } from "./NewsPages";

export function NotificationsScreen() {
  const settings = (
    <Button
      label="Notification settings"
      icon="settings"
      size="round"
      variant="quiet"
      onPress={() => router.push("/notification-settings")}
    />
  );
  return (
    <Page title="Notifications" action={settings}>
      <NewsPages
        {...useNotificationReading()}
        emptyText="Invites, reminders and results for you appear here."
      />
    </Page>
  );
}
