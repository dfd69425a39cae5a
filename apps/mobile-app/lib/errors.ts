import { ApiError, UnreachableError } from "@nurse-call/api-client";
import { t } from "i18next";
import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";

/** The server words its own refusals for a nurse to act on. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return t(
    error instanceof UnreachableError ? "common.unreachable" : "common.failed"
  );
}

/** Puts the server's messages beside their fields, and anything else in `FormError`. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "setError" | "getValues">,
  error: unknown
): void {
  const isField = (name: string): name is FieldPath<Values> =>
    get(form.getValues(), name) !== undefined;
  const fields = Object.entries(
    (error instanceof ApiError && error.body.fields) || {}
  );
  for (const [name, message] of fields) {
    if (isField(name)) form.setError(name, { message }, { shouldFocus: true });
  }
  if (!fields.some(([name]) => isField(name)))
    form.setError("root", { message: describeError(error) });
}
