import { TextField } from "@/components/ui";
import type { useNoteForm } from "../use-note-form";

export function NoteField({ form }: { form: ReturnType<typeof useNoteForm> }) {
  return (
    <TextField
      form={form}
      name="note"
      kind="paragraph"
      label="Note for the admins"
      hint="Optional. Players and coaches cannot read it."
    />
  );
}
