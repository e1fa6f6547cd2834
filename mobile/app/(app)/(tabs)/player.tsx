import { TeamsScreen } from "@/home";

export default function PlayerTeamsPage() {
  return <TeamsScreen role="player" />;
}
