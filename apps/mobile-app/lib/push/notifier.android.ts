// Only expo-notifications can put a channel on the alarm stream, and only notify-kit can loop its sound.
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import notifee, {
  AndroidCategory,
  EventType,
  type Event,
} from "react-native-notify-kit";
import { ANDROID_LOOK, OPEN_APP } from "./android-look";
import {
  buttonsFor,
  CHANNELS,
  isInsistent,
  payloadOf,
  responseOf,
  soundFileOf,
  type Channel,
  type Notifier,
} from "./notifier.types";
import { askPermission, permissionOf } from "./phone-permission";

const { AndroidAudioUsage, AndroidImportance } = Notifications;

/** Do Not Disturb's "total silence", the one mode that holds back alarms too. */
const INTERRUPTION_FILTER_NONE = 3;
const WAKES_SCREEN: Channel[] = ["duress", "emergency", "call"];

function createChannel(channel: Channel) {
  const quiet = channel === "message";
  return Notifications.setNotificationChannelAsync(channel, {
    name: t(`phone.channel.${channel}`),
    importance: quiet ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    sound: soundFileOf(channel),
    audioAttributes: {
      usage: quiet ? AndroidAudioUsage.NOTIFICATION : AndroidAudioUsage.ALARM,
    },
    bypassDnd: !quiet,
    enableVibrate: true,
  });
}

/** The user can change a channel and the app cannot change it back, so it is read again. */
async function findMutedChannel() {
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.find(
    ({ id, importance, sound }) =>
      CHANNELS.some((channel) => channel === id && channel !== "message") &&
      (importance < AndroidImportance.DEFAULT || sound === null)
  );
}

export const notifier: Notifier = {
  loopsSound: true,
  askPermission,

  async openSettings() {
    await notifee.openNotificationSettings((await findMutedChannel())?.id);
  },

  async prepare(onResponse) {
    const respond = async ({ type, detail }: Event) => {
      if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
      const response = responseOf(
        detail.notification?.data,
        detail.pressAction?.id
      );
      if (response) await onResponse(response);
    };
    notifee.onBackgroundEvent(respond);
    notifee.onForegroundEvent((event) => void respond(event));
    await Promise.all(CHANNELS.map(createChannel));
  },

  async status() {
    const status = await Notifications.getPermissionsAsync();
    const silenced =
      status.android?.interruptionFilter === INTERRUPTION_FILTER_NONE;
    return {
      permission: permissionOf(status),
      muted: silenced || (await findMutedChannel()) !== undefined,
    };
  },

  async show(message) {
    const { id, channel, title, body, action } = message;
    const insistent = isInsistent(channel);
    await notifee.displayNotification({
      id,
      // notify-kit reads both as HTML.
      title: escapeHtml(title),
      body: escapeHtml(body),
      data: payloadOf(message),
      android: {
        ...ANDROID_LOOK,
        channelId: channel,
        // Android mutes the notifications that it bundles by itself.
        groupId: id,
        category: insistent ? AndroidCategory.ALARM : AndroidCategory.MESSAGE,
        loopSound: insistent,
        lightUpScreen: insistent,
        ...(WAKES_SCREEN.includes(channel) && { fullScreenAction: OPEN_APP }),
        actions: buttonsFor(action?.name).map((name) => ({
          title: t(`phone.action.${name}`),
          pressAction: { id: name },
        })),
      },
    });
  },

  withdraw: (id) => notifee.cancelDisplayedNotification(id),
  withdrawAll: () => notifee.cancelDisplayedNotifications(),
};

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}
