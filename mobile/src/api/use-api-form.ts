import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { Keyboard } from "react-native";
import type * as z from "zod";
import { RequestError } from "./request-error";
import { useFailureToast } from "./use-failure-toast";

export type ApiForm<Values extends FieldValues, Clean> = UseFormReturn<Values, unknown, Clean> & {
  submit(): void;
};

function errorsIn(branch: object | undefined): FieldError[] {
  if (!branch) return [];
  const isError = typeof (branch as FieldError).message === "string";
  return isError ? [branch as FieldError] : Object.values(branch).flatMap(errorsIn);
}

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
  const failure = useFailureToast();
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
      else showFailure(error);
    } finally {
      saving.current = false;
    }
  }

  function showFailure(error: unknown): void {
    // The keyboard would hide the toast.
    Keyboard.dismiss();
    failure.show(error, submit);
  }

  /** The form brings a wrong field into view by itself. An error that has no field must be seen too. */
  function showHomelessError(errors: FieldErrors<Values>): void {
    const all = errorsIn(errors);
    if (!all.some(({ ref }) => ref?.focus)) showFailure(all[0]?.message);
  }

  function submit(): void {
    failure.end();
    void form.handleSubmit(saveOnce, showHomelessError)();
  }

  return { ...form, submit };
}
