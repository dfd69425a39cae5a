import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MINUTE_MS,
  type ImportResult,
} from "@nurse-call/models";
import { t } from "i18next";
import { useState } from "react";
import type { z } from "zod";
import { toastError } from "@/lib/toast-error";
import { pickFile } from "@/lib/files/files";
import type { PickedFile } from "@/lib/files/files.types";
import { apiFetch, ApiError } from "@/services/api/api";
import { useWrite } from "@/services/api/useWrite";

const IMPORT_WITHIN_MS = 5 * MINUTE_MS;
// Systems disagree about what a CSV file is.
const TABLE_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

interface Upload<Choices> {
  file: PickedFile;
  choices: Choices;
}

interface ImportKind<Result, Choices> {
  /** Takes a multipart `file` and `choices`, and saves with `?save=true`. */
  path: string;
  schema: z.ZodType<Result>;
  /** What a file starts with, given what was chosen for the one before. */
  choicesFor: (earlier?: Choices) => Choices;
}

/** A file is sent for its preview, again after each choice, and once more to be saved. */
export function useImport<Result extends ImportResult, Choices extends object>({
  path,
  schema,
  choicesFor,
}: ImportKind<Result, Choices>) {
  async function send({ file, choices }: Upload<Choices>, save: boolean) {
    if (file.size > MAX_IMPORT_BYTES) {
      const message = t("importing.tooLarge", { limit: MAX_IMPORT_MEGABYTES });
      throw new ApiError(413, { code: "too_large", message });
    }
    const body = new FormData();
    body.append("file", file.content);
    body.append("choices", JSON.stringify(choices));
    const response = await apiFetch(`${path}?save=${String(save)}`, {
      method: "POST",
      body,
      timeoutMs: IMPORT_WITHIN_MS,
    });
    return schema.parse(await response.json());
  }

  const [upload, setUpload] = useState<Upload<Choices>>();
  // Stays on screen while a choice is checked, so that the page keeps its place.
  const [earlier, setEarlier] = useState<Result>();
  const preview = useWrite(
    { send: (next: Upload<Choices>) => send(next, false) },
    { onError: null }
  );
  const check = (next: Upload<Choices>) => {
    setEarlier(
      next.file === upload?.file ? (preview.data ?? earlier) : undefined
    );
    setUpload(next);
    preview.mutate(next);
  };
  const saving = useWrite(
    { send: (next: Upload<Choices>) => send(next, true) },
    {
      onError(error) {
        const isOutdated =
          error instanceof ApiError && error.code === "preview_outdated";
        if (isOutdated && upload) check(upload);
      },
    }
  );
  const start = (next: Upload<Choices>) => {
    saving.reset();
    check(next);
  };
  const choices = upload?.choices ?? choicesFor();
  const withChoices = (more?: Partial<Choices>) => ({ ...choices, ...more });

  return {
    fileName: upload?.file.name,
    choices,
    result: saving.data ?? preview.data ?? earlier,
    previewError: preview.error,
    saveError: saving.error,
    isChecking: preview.isPending,
    isSaving: saving.isPending,
    pick: () =>
      void pickFile(TABLE_TYPES)
        .then((file) => file && start({ file, choices: choicesFor(choices) }))
        .catch(toastError),
    choose: (more?: Partial<Choices>) =>
      upload && start({ ...upload, choices: withChoices(more) }),
    save: (more?: Partial<Choices>) =>
      upload && saving.mutate({ ...upload, choices: withChoices(more) }),
  };
}

export type ImportJob<
  Result extends ImportResult,
  Choices extends object,
> = ReturnType<typeof useImport<Result, Choices>>;
