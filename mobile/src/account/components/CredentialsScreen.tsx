import { endpoints, LIMITS } from "@flag-league/domain";
import { Redirect, router } from "expo-router";
import { keepSession, request, useApiForm, useSession } from "@/api";
import { AppText, Button, SubmitButton, TextField } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { InstallFirst } from "@/sync";
import { useNextPath, withNextPath } from "../hooks";
import { EntryFrame } from "./EntryFrame";

export const PASSWORD_HINT = `At least ${LIMITS.passwordMinLength} characters.`;

const MODES = {
  signIn: {
    title: "Welcome back",
    action: "Sign in",
    password: { kind: "password" },
    other: { label: "New here? Create an account", path: "/sign-up" },
  },
  signUp: {
    title: "Create your account",
    action: "Create account",
    password: { kind: "newPassword", hint: PASSWORD_HINT },
    other: { label: "Have an account? Sign in", path: "/sign-in" },
  },
} as const;

export function CredentialsScreen({ mode }: { mode: keyof typeof MODES }) {
  const { title, action, password, other } = MODES[mode];
  const next = useNextPath();
  const isSignedIn = useSession(({ session }) => session !== null);
  const retryKey = useCreationId();
  const form = useApiForm(endpoints[mode].body, { email: "", password: "" }, async (body) =>
    keepSession(await request(endpoints[mode], { body: { ...body, retryKey } })),
  );
  if (isSignedIn) return <Redirect href={next} />;

  const text = String(next).startsWith("/invite")
    ? "To accept your invite, use the email address that it was made for."
    : "Schedules, live scores and stats for your flag football league.";
  return (
    <EntryFrame
      title={title}
      text={text}
      below={
        <Button
          label={other.label}
          variant="quiet"
          onPress={() => router.replace(withNextPath(other.path, next))}
        />
      }
    >
      <InstallFirst />
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="password" label="Password" {...password} />
      <SubmitButton form={form} label={action} />
      {mode === "signIn" && (
        <AppText variant="caption" ink="muted" className="text-center">
          Forgot your password? Whoever runs your league’s server can give you a reset link.
        </AppText>
      )}
    </EntryFrame>
  );
}
