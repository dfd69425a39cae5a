import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { showFormError } from "@/lib/errors";
import { refetch } from "./query-client";
import { DIRECTORY_QUERIES, queryKeys } from "./query-keys";

export interface Submission<Values extends FieldValues, Output, Saved> {
  form: UseFormReturn<Values, unknown, Output>;
  save: (values: Output) => Promise<Saved>;
  onSaved: (saved: Saved) => void;
}

/** Sends a set-up form once it is valid, and puts the server's refusals beside their fields. */
export function useSubmit<Values extends FieldValues, Output, Saved>({
  form,
  save,
  onSaved,
}: Submission<Values, Output, Saved>) {
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const send = async (values: Output) => {
    try {
      onSaved(await save(values));
    } catch (error) {
      return showFormError(form, error);
    }
    // The socket says so too, but a list must show the change on a poor link as well.
    refetch([...DIRECTORY_QUERIES, queryKeys.devices.all]);
  };
  return {
    submit: () => void form.handleSubmit(send)(),
    busy: isSubmitting,
    isDirty,
  };
}
