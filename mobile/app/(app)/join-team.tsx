export { JoinTeamScreen as default } from "@/roster";
