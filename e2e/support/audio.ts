import type { Page } from "@playwright/test";

/** Before the page loads: keeps hold of the connection that the app makes for a call. */
export function watchCalls(page: Page) {
  return page.addInitScript(`
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peer = this;
      }
    };
    window.inbound = async () =>
      [...((await window.peer?.getStats())?.values() ?? [])].find(({ type }) => type === "inbound-rtp");
  `);
}

/** The energy in the next 1.5 s of sound that this page plays. A fake microphone beeps more often than that. */
export function energyHeardBy(page: Page): Promise<number> {
  return page.evaluate(`(async () => {
    const first = await inbound();
    if (!first) return -1;
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, 50));
      const last = await inbound();
      if (last.totalSamplesDuration - first.totalSamplesDuration >= 1.5)
        return last.totalAudioEnergy - first.totalAudioEnergy;
    }
  })()`);
}
