import { TeamsScreen } from "@/home";

export default function CoachPage() {
  return <TeamsScreen role="coach" />;
}
