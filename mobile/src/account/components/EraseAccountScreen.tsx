import { endpoints, FORMER_PLAYER } from "@flag-league/domain";
import { useCallback, useEffect, useRef } from "react";
import { currentSession, dropSession, isTemporary, request, useApiForm, useSession } from "@/api";
import { AppText, FormCard, Page, SubmitButton, TextField } from "@/components/ui";
import { toast } from "@/lib/toast";
import { useRecorder } from "@/queue";
import { UnsentGames } from "@/sync";

/** Deleting ends the sign-in. So if that ends after a try that got no reply, the try worked. */
function useErasure() {
  const { queue } = useRecorder();
  const isUnanswered = useRef(false);
  const finish = useCallback(() => {
    void queue.eraseAll();
    toast("good", "Your account has been deleted");
  }, [queue]);
  useEffect(
    () => useSession.subscribe(({ session }) => !session && isUnanswered.current && finish()),
    [finish],
  );

  return async (body: { password: string }): Promise<void> => {
    try {
      await request(endpoints.eraseAccount, { body });
    } catch (error) {
      isUnanswered.current ||= isTemporary(error);
      if (currentSession() || !isUnanswered.current) throw error;
    }
    finish();
    dropSession();
  };
}

export function EraseAccountScreen() {
  const form = useApiForm(endpoints.eraseAccount.body, { password: "" }, useErasure());
  return (
    <Page title="Delete account" narrow>
      <UnsentGames />
      <FormCard>
        <AppText variant="heading">This cannot be undone</AppText>
        <AppText ink="muted">
          Your email, password, photo and birth year are erased, and you leave every team. Plays that this
          phone has not sent will never be sent. Your stats and awards stay in their leagues under the name “
          {FORMER_PLAYER}”.
        </AppText>
        <TextField form={form} name="password" label="Password" kind="password" />
        <SubmitButton form={form} label="Delete my account" variant="danger" />
      </FormCard>
    </Page>
  );
}
