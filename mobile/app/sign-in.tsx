import { CredentialsScreen } from "@/account";

export default function SignInPage() {
  return <CredentialsScreen mode="signIn" />;
}
