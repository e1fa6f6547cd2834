import { GENDER_LABELS, type Gender } from "@flag-league/domain";
import type { FieldValues, Path } from "react-hook-form";
import { ChoiceField, optionsOf, type BoundFieldProps } from "@/components/ui";

export function CategoryField<Values extends FieldValues & { gender?: Gender }>({
  form,
  hint = "It decides which MVP lists they are on.",
}: Pick<BoundFieldProps<Values>, "form" | "hint">) {
  const name = "gender" as Path<Values>;
  return (
    <ChoiceField form={form} name={name} label="Category" options={optionsOf(GENDER_LABELS)} hint={hint} />
  );
}
