/** `insecure` is a page served without HTTPS, to which a browser gives no microphone. */
export type MicrophoneAccess = "usable" | "denied" | "insecure";

export interface Microphone {
  /** Never prompts: one that has not been asked for yet counts as usable. */
  check(): Promise<MicrophoneAccess>;
  /** Null where a page cannot open them. */
  openSettings: (() => Promise<void>) | null;
}
