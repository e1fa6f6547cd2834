export { NewLeagueScreen as default } from "@/league";
