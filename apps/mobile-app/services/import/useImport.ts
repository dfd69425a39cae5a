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

/** How the file is to be read. They go in the query. */
export type ImportOptions = Record<string, string>;

interface Upload {
  file: PickedFile;
  options: ImportOptions;
}

/** A file is sent once for its preview, and again to be saved. */
export function useImport<Result extends ImportResult>(
  path: string,
  schema: z.ZodType<Result>
) {
  async function send({ file, options }: Upload): Promise<Result> {
    if (file.size > MAX_IMPORT_BYTES) {
      const message = t("importing.tooLarge", { limit: MAX_IMPORT_MEGABYTES });
      throw new ApiError(413, { code: "too_large", message });
    }
    const body = new FormData();
    body.append("file", file.content);
    const response = await apiFetch(
      `${path}?${new URLSearchParams(options).toString()}`,
      { method: "POST", body, timeoutMs: IMPORT_WITHIN_MS }
    );
    return schema.parse(await response.json());
  }

  const [upload, setUpload] = useState<Upload>();
  const preview = useWrite({ send }, { onError: null });
  const saving = useWrite({ send }, { onError: null });
  const check = (next: Upload) => {
    setUpload(next);
    saving.reset();
    preview.mutate(next);
  };

  return {
    fileName: upload?.file.name,
    options: upload?.options ?? {},
    result: saving.data ?? preview.data,
    error: saving.error ?? preview.error,
    isChecking: preview.isPending,
    isSaving: saving.isPending,
    pick: () =>
      void pickFile(TABLE_TYPES)
        .then((file) => file && check({ file, options: {} }))
        .catch(toastError),
    setOptions: (options: ImportOptions) =>
      upload && check({ ...upload, options }),
    save: () =>
      upload &&
      saving.mutate({
        ...upload,
        options: { ...upload.options, save: "true" },
      }),
  };
}
