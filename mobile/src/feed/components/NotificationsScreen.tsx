import { router } from "expo-router";
import { Button, Page } from "@/components/ui";
import { PagedNews } from "./NewsList";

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
      <PagedNews />
    </Page>
  );
}
