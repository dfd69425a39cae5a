/** The thin edge over what a platform offers to keep alerts arriving during a shift. */
export interface Keeper {
  /** Whether the system freezes the app, and its socket, as soon as it is out of view. */
  suspendsOutOfView: boolean;
  /** Once, before anything else. */
  prepare(): void;
  /** Keeps the app running. May be called again with other options. */
  hold(options: { microphone: boolean }): Promise<void>;
  release(): Promise<void>;
  /** Has the system itself raise the alarm at that time, unless this is called again. Null cancels. */
  setDeadMan(atMs: number | null): Promise<void>;
}
