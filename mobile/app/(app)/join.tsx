export { JoinWithCodeScreen as default } from "@/invite";
