import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type * as z from "zod";
import { RequestError } from "./request-error";
import { toastFailure } from "./toast-failure";

export type ApiForm<Values extends FieldValues, Clean> = UseFormReturn<Values, unknown, Clean> & {
  submit(): void;
};

/**
 * A form checked by the schema that the server uses. A refusal that names one of its fields shows beside that
 * field, any other failure as a toast, and what was typed stays either way.
 */
export function useApiForm<Values extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  save: (clean: Clean) => Promise<unknown>,
): ApiForm<Values, Clean> {
  const form = useForm<Values, unknown, Clean>({ resolver: zodResolver(schema), defaultValues });
  const saving = useRef(false);

  async function saveOnce(clean: Clean): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    try {
      await save(clean);
    } catch (error) {
      const field = error instanceof RequestError ? error.details.field : undefined;
      const isShown = field !== undefined && get(form.getValues(), field) !== undefined;
      if (isShown)
        form.setError(field as Path<Values>, { message: (error as Error).message }, { shouldFocus: true });
      else toastFailure(error, submit);
    } finally {
      saving.current = false;
    }
  }

  function submit(): void {
    void form.handleSubmit(saveOnce)();
  }

  return { ...form, submit };
}
