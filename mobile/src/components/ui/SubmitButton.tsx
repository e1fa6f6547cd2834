import { useFormState, type FieldValues } from "react-hook-form";
import { Button, type ButtonProps } from "./Button";
import type { BoundFieldProps } from "./FormFields";

export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: ButtonProps & Pick<BoundFieldProps<Values>, "form">) {
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button {...button} busy={isSubmitting} onPress={form.submit} />;
}
