import { readdirSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const { NURSE_CALL_SERVER_URL, NURSE_CALL_CA_FILE, NURSE_CALL_APP_ID } =
  process.env;

const appId = NURSE_CALL_APP_ID ?? "org.nursecall.staff";
const serverUrl = NURSE_CALL_SERVER_URL
  ? new URL(NURSE_CALL_SERVER_URL).origin
  : undefined;
const allowHttp = serverUrl?.startsWith("http:") ?? false;
// The server has the web build under /app. A phone's bundled assets must not move there.
const exportsWeb = process.argv.some((argument) => /(^|=)web$/.test(argument));
const tonesFolder = path.dirname(
  require.resolve("@nurse-call/config/tones/duress.wav")
);

const config: ExpoConfig = {
  name: "Nurse Call",
  slug: "nurse-call",
  version,
  scheme: "nursecall",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Nurse Call connects to your hospital's server on this network.",
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSAllowsArbitraryLoads: allowHttp,
      },
    },
  },
  android: {
    package: appId,
    // A shared phone's cache must not follow somebody's Google account.
    allowBackup: false,
    // The back button has to reach the duress alert.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#90C67C",
    },
    permissions: [
      "ACCESS_NETWORK_STATE",
      "CHANGE_NETWORK_STATE",
      "POST_NOTIFICATIONS",
      "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
      "USE_FULL_SCREEN_INTENT",
      "VIBRATE",
      "WAKE_LOCK",
    ],
    blockedPermissions: [
      "CAMERA",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icon.png" },
  experiments: { baseUrl: exportsWeb ? "/app" : "" },
  extra: { serverUrl },
  plugins: [
    "expo-router",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-audio",
      {
        microphonePermission:
          "Nurse Call uses the microphone for voice calls and voicemail.",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        sounds: readdirSync(tonesFolder).map((file) =>
          path.join(tonesFolder, file)
        ),
      },
    ],
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: {
            types: ["specialUse", "microphone"],
            specialUseSubtype:
              "Receives nurse call and duress alerts from the hospital's own server during a shift",
          },
        },
      },
    ],
    [
      "./plugins/with-hospital-trust.js",
      { caFile: NURSE_CALL_CA_FILE, allowHttp },
    ],
  ],
};

export default config;
