export { AcceptInviteScreen as default } from "@/invite";
