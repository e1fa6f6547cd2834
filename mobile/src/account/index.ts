export { AccountScreen } from "./components/AccountScreen";
export { CredentialsScreen } from "./components/CredentialsScreen";
export { EraseAccountScreen } from "./components/EraseAccountScreen";
export { PasswordScreen } from "./components/PasswordScreen";
export { ProfileScreen } from "./components/ProfileScreen";
export { ResetPasswordScreen } from "./components/ResetPasswordScreen";
export { WelcomeScreen } from "./components/WelcomeScreen";
export { withNextPath } from "./hooks";
