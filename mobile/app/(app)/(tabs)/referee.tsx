export { AssignedGamesScreen as default } from "@/recorder";
