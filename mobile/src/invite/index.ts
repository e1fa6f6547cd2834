export { AcceptInviteScreen } from "./components/AcceptInviteScreen";
export { Invites } from "./components/Invites";
export { JoinWithCodeScreen } from "./components/JoinWithCodeScreen";
