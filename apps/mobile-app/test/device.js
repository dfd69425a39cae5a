function freshDevice() {
  return {
    files: new Map(),
    diskFull: false,
    keychain: new Map(),
    keychainLocked: false,
    /** The tones that are repeating now, and each one that was played once. */
    looping: new Set(),
    chimes: [],
    permission: { granted: true, canAskAgain: true },
    microphone: { granted: true, canAskAgain: true },
    channels: new Map(),
    notifications: new Map(),
    triggers: new Map(),
    service: null,
    keptAwake: false,
    battery: { batteryLevel: 0.9, batteryState: 1 },
    batteryOptimised: false,
    /** The system prompts and settings pages that the app has opened. */
    opened: [],
  };
}

/** The phone under the app. It is global so that it outlives a restart, which resets every module. */
const device = (globalThis.testDevice ??= freshDevice());

module.exports = {
  device,
  resetDevice: () => Object.assign(device, freshDevice()),
};
