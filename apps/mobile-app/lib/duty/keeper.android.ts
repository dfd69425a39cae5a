import { t } from "i18next";
import { PermissionsAndroid } from "react-native";
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType as ServiceType,
  AndroidImportance,
  TriggerType,
} from "react-native-notify-kit";
import { ANDROID_LOOK } from "@/lib/push/android-look";
import type { Keeper } from "./keeper.types";

const SERVICE_ID = "on-shift";
const DEAD_MAN_ID = "dead-man";

let running = false;
let finishTask: (() => void) | undefined;

export const keeper: Keeper = {
  suspendsOutOfView: false,

  prepare() {
    // React Native runs timers in the background for as long as this task is unfinished.
    notifee.registerForegroundService(
      () => new Promise((resolve) => (finishTask = resolve))
    );
  },

  async hold({ microphone }) {
    // Android ends an app that names the microphone without the permission.
    const mayListen =
      microphone &&
      (await PermissionsAndroid.check("android.permission.RECORD_AUDIO"));
    await notifee.createChannel({
      id: SERVICE_ID,
      name: t("phone.duty.onShift"),
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: SERVICE_ID,
      title: t(microphone ? "phone.duty.inCall" : "phone.duty.onShift"),
      body: t("phone.duty.onShiftBody"),
      android: {
        ...ANDROID_LOOK,
        channelId: SERVICE_ID,
        asForegroundService: true,
        ongoing: true,
        autoCancel: false,
        // Left out, it would be every type in the manifest.
        foregroundServiceTypes: [
          ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ...(mayListen
            ? [ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE]
            : []),
        ],
      },
    });
    running = true;
  },

  async release() {
    // Stopping a service that is not running starts it first, with the microphone type.
    if (!running) return;
    running = false;
    await notifee.stopForegroundService();
    finishTask?.();
  },

  async setDeadMan(atMs) {
    if (atMs === null) return notifee.cancelNotification(DEAD_MAN_ID);
    await notifee.cancelDisplayedNotification(DEAD_MAN_ID);
    await notifee.createTriggerNotification(
      {
        id: DEAD_MAN_ID,
        title: t("phone.duty.notReceiving"),
        body: t("phone.duty.openAgain"),
        android: {
          ...ANDROID_LOOK,
          channelId: "lost_link",
          category: AndroidCategory.ALARM,
          loopSound: true,
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      }
    );
  },
};
