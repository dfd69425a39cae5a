export interface ClipSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface ClipFiles {
  /** A recording, ready to upload. */
  read(uri: string): Promise<Blob>;
  /** What a player can open for a voicemail's `audioRef`. */
  fetch(audioRef: string): Promise<ClipSource>;
  /** Removes this device's copy, if it has one. */
  discard(uri: string): void;
}
