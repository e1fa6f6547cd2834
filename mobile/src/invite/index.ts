export { AcceptInviteScreen } from "./components/AcceptInviteScreen";
export { Invites } from "./components/Invites";
export { JoinWithCodeScreen } from "./components/JoinWithCodeScreen";
export { InviteSheet } from "./components/InviteSheet";
