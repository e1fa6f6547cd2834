export { NewTeamScreen as default } from "@/roster";
