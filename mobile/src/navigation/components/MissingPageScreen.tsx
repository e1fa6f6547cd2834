import { router } from "expo-router";
import { Button, EmptyState, Page } from "@/components/ui";

export function MissingPageScreen() {
  return (
    <Page title="Page not found" narrow>
      <EmptyState
        icon="alert"
        title="There is nothing at this address"
        text="Check the link that brought you here."
      >
        <Button label="Go to Home" onPress={() => router.replace("/")} />
      </EmptyState>
    </Page>
  );
}
