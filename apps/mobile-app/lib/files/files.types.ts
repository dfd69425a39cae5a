export const DOWNLOAD_WITHIN_MS = 15 * 60_000;

export interface PickedFile {
  name: string;
  size: number;
  /** For a FormData field. */
  content: Blob;
}

interface Named {
  name: string;
  mimeType: string;
}

/** Saving is the share sheet on a phone, and a download in a browser. */
export interface Files {
  /** Null if the person backs out. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  saveFile: (file: Named & { text: string }) => Promise<void>;
  /** Saves what a path of the API answers, however long that takes. */
  saveDownload: (file: Named & { path: string }) => Promise<void>;
}
