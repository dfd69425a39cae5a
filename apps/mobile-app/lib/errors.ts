import { ApiError, UnreachableError } from "@nurse-call/api-client";
import { t } from "i18next";
import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { wordAnswer } from "@/lib/i18n/phrases";

export function describeError(error: unknown): string {
  if (error instanceof ApiError) return wordAnswer(error.body);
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
  const body = error instanceof ApiError ? error.body : undefined;
  const fields = Object.entries(body?.fields ?? {});
  for (const [name, english] of fields) {
    const message = wordAnswer({
      phrase: body?.fieldPhrases?.[name],
      message: english,
    });
    if (isField(name)) form.setError(name, { message }, { shouldFocus: true });
  }
  if (!fields.some(([name]) => isField(name)))
    form.setError("root", { message: describeError(error) });
}
