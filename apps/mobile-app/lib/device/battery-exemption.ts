/** Only Android has one to ask for. */
export function askBatteryExemption(): Promise<void> {
  return Promise.resolve();
}
