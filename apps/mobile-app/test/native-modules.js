// Stand-ins for the native modules under the services. They only record, in `device`.
const { device: mockDevice } = require("./device");

jest.mock("expo-file-system", () => ({
  Paths: { document: "document", cache: "cache" },
  Directory: class {
    constructor(...parts) {
      this.files = [...mockDevice.files.keys()].filter((uri) =>
        uri.startsWith(`${parts.join("/")}/`)
      );
      this.exists = this.files.length > 0;
    }
    delete() {
      for (const uri of this.files) mockDevice.files.delete(uri);
    }
  },
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get exists() {
      return mockDevice.files.has(this.uri);
    }
    create() {
      this.write("");
    }
    write(text) {
      if (mockDevice.diskFull) throw new Error("No space left on device");
      mockDevice.files.set(this.uri, text);
    }
    textSync() {
      return mockDevice.files.get(this.uri);
    }
    moveSync(target) {
      mockDevice.files.set(target.uri, this.textSync());
      this.delete();
    }
    delete() {
      mockDevice.files.delete(this.uri);
    }
  },
}));

jest.mock("expo-secure-store", () => ({
  getItem(key) {
    if (mockDevice.keychainLocked) throw new Error("The keychain is locked");
    return mockDevice.keychain.get(key) ?? null;
  },
  setItem: (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

// Jest gives every asset the same number, so each tone is named instead.
jest.mock("@/lib/tones/tones", () => ({
  ...jest.requireActual("@/lib/tones/tones"),
  toneFiles: new Proxy({}, { get: (_files, tone) => tone }),
}));

jest.mock("../lib/voice/call-transport", () => require("./loopback-transport"));

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: async () => mockDevice.microphone,
  requestRecordingPermissionsAsync: async () => mockDevice.microphone,
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: (tone) => ({
    addListener: () => ({ remove: () => undefined }),
    seekTo: async () => undefined,
    play() {
      if (this.loop) mockDevice.looping.add(tone);
      else mockDevice.chimes.push(tone);
    },
    pause: () => mockDevice.looping.delete(tone),
  }),
}));

jest.mock("expo-notifications", () => ({
  ...jest.requireActual(
    "../../../node_modules/expo-notifications/build/NotificationChannelManager.types"
  ),
  getPermissionsAsync: async () => mockDevice.permission,
  requestPermissionsAsync: async () =>
    void mockDevice.opened.push("permission prompt"),
  setNotificationChannelAsync: async (id, channel) => {
    if (!mockDevice.channels.has(id))
      mockDevice.channels.set(id, { id, ...channel });
  },
  getNotificationChannelsAsync: async () => [...mockDevice.channels.values()],
  setNotificationHandler: () => undefined,
  setNotificationCategoryAsync: async () => undefined,
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener(listener) {
    mockDevice.press = async (id, actionIdentifier = "default") =>
      listener({
        actionIdentifier,
        notification: {
          request: { content: mockDevice.notifications.get(id) },
        },
      });
  },
  scheduleNotificationAsync: async ({ identifier, content }) =>
    void mockDevice.notifications.set(identifier, content),
  dismissNotificationAsync: async (id) =>
    void mockDevice.notifications.delete(id),
  dismissAllNotificationsAsync: async () => mockDevice.notifications.clear(),
}));

// Each call passes the library's own validators first.
jest.mock("react-native-notify-kit", () => {
  const dist = (file) =>
    jest.requireActual(
      `../../../node_modules/react-native-notify-kit/dist/${file}`
    );
  const validateNotification = dist("validators/validateNotification").default;
  const { EventType } = dist("types/Notification");
  return {
    __esModule: true,
    ...dist("types/NotificationAndroid"),
    ...dist("types/Trigger"),
    EventType,
    default: {
      registerForegroundService: () => undefined,
      createChannel: async (channel) =>
        void dist("validators/validateAndroidChannel").default(channel),
      async displayNotification(notification) {
        validateNotification(notification);
        if (notification.android.asForegroundService)
          return void (mockDevice.service = notification.android);
        mockDevice.notifications.delete(notification.id);
        mockDevice.notifications.set(notification.id, notification);
      },
      async createTriggerNotification(notification, trigger) {
        validateNotification(notification);
        dist("validators/validateTrigger").default(trigger);
        mockDevice.triggers.set(notification.id, {
          ...notification,
          at: trigger.timestamp,
        });
      },
      async stopForegroundService() {
        if (!mockDevice.service) throw new Error("The service is not running");
        mockDevice.service = null;
      },
      cancelNotification: async (id) => void mockDevice.triggers.delete(id),
      cancelDisplayedNotification: async (id) =>
        void mockDevice.notifications.delete(id),
      cancelDisplayedNotifications: async () =>
        mockDevice.notifications.clear(),
      openNotificationSettings: async (channel) =>
        void mockDevice.opened.push(`settings of ${channel ?? "the app"}`),
      onForegroundEvent: () => undefined,
      onBackgroundEvent(listener) {
        mockDevice.press = (id, action) =>
          listener({
            type: action ? EventType.ACTION_PRESS : EventType.PRESS,
            detail: {
              notification: mockDevice.notifications.get(id),
              pressAction: { id: action ?? "default" },
            },
          });
      },
    },
  };
});

jest.mock("expo-battery", () => ({
  BatteryState: { UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
  getPowerStateAsync: async () => mockDevice.battery,
  isBatteryOptimizationEnabledAsync: async () => mockDevice.batteryOptimised,
}));

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => void (mockDevice.keptAwake = true),
  deactivateKeepAwake: async () => void (mockDevice.keptAwake = false),
}));

jest.mock("expo-intent-launcher", () => ({
  ActivityAction: {
    REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: "battery exemption prompt",
  },
  startActivityAsync: async (action) => void mockDevice.opened.push(action),
}));
