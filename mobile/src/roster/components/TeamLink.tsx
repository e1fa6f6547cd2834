import { endpoints, teamLink, type Team } from "@flag-league/domain";
import { useState } from "react";
import { useWrite } from "@/api";
import { AppText, askFirst, BottomSheet, Button, CodeCard } from "@/components/ui";
import { SERVER_ORIGIN } from "@/lib/server-origin";

/** The button that shows the team's link, after making it the first time. */
export function TeamLink({ team: { id, name, linkCode } }: { team: Team }) {
  const [isOpen, setOpen] = useState(false);
  const renew = useWrite(endpoints.renewTeamLink);
  const makeLink = () => renew.run({ params: { id } });
  const link = teamLink(SERVER_ORIGIN, linkCode ?? "");

  function open() {
    if (!linkCode) makeLink();
    setOpen(true);
  }

  const askToReplace = () =>
    askFirst({
      title: "Replace the link?",
      text: "The old link and its QR code stop working. Those who have asked already keep waiting.",
      yes: "Make a new link",
      onYes: makeLink,
    });

  return (
    <>
      <Button
        label="Team link"
        icon="link"
        variant="quiet"
        className="flex-1"
        size="small"
        busy={renew.busy}
        onPress={open}
      />
      {isOpen && linkCode && (
        <BottomSheet title="Team link" onClose={() => setOpen(false)}>
          <AppText ink="muted">
            Put it in the team’s chat. Whoever opens it sees only the team’s name, until you say yes.
          </AppText>
          <CodeCard label="Team code" code={linkCode} qrText={link} link={link} message={`Join ${name}:`} />
          <Button
            label="Replace link"
            variant="danger"
            size="small"
            busy={renew.busy}
            onPress={askToReplace}
          />
        </BottomSheet>
      )}
    </>
  );
}
