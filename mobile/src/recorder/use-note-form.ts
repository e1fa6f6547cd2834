import { ACTION_FIELDS } from "@flag-league/domain";
import { useEffect, type RefObject } from "react";
import { useApiForm } from "@/api";

const NOTE = ACTION_FIELDS.submit.pick({ note: true });

/** What has been typed so far, which outlives the view that it was typed in. */
export type NoteDraft = RefObject<string>;

export function useNoteForm(draft: NoteDraft, send: (note: string | undefined) => void) {
  const form = useApiForm(NOTE, { note: draft.current }, async ({ note }) => send(note));
  const { getValues } = form;
  useEffect(() => () => void (draft.current = getValues("note") ?? ""), [draft, getValues]);
  return form;
}
