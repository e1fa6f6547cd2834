import { router } from "expo-router";
import { ListCard, ListRow } from "@/components/ui";

export function StartActions() {
  return (
    <ListCard>
      <ListRow
        icon="admin"
        title="Create a league"
        detail="Set match days, take registrations, give awards"
        onPress={() => router.push("/leagues/new")}
      />
      <ListRow
        icon="team"
        title="Create a team"
        detail="Build a roster and enter a league"
        onPress={() => router.push("/teams/new")}
      />
      <ListRow
        icon="qr"
        title="Join with a code"
        detail="A league’s code, or an invite’s"
        onPress={() => router.push("/join")}
      />
    </ListCard>
  );
}
