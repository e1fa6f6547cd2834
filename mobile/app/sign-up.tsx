import { CredentialsScreen } from "@/account";

export default function SignUpPage() {
  return <CredentialsScreen mode="signUp" />;
}
