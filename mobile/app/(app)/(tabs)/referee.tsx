export { AssignedGamesScreen as default } from "@/sync";
