// partysocket copies each message into a global MessageEvent, which React Native lacks.
if (!("MessageEvent" in globalThis)) {
  Object.assign(globalThis, {
    MessageEvent: class extends Event {
      readonly data: unknown;

      constructor(type: string, init?: { data?: unknown }) {
        super(type);
        this.data = init?.data;
      }
    },
  });
}
