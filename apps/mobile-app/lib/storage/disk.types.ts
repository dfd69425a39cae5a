/** Synchronous, so that a value is saved before anything says that it is. Any call may throw. */
export interface TextStore {
  read(key: string): string | null;
  write(key: string, text: string): void;
  remove(key: string): void;
}

export interface Disk extends TextStore {
  /** Reports changes made by another browser tab. */
  watch(key: string, onChange: () => void): void;
}
