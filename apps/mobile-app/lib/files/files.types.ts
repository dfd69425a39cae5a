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
  saveDownload: (file: Named & { response: Response }) => Promise<void>;
}
