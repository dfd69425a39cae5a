// iOS. Android and the browser have files of their own.
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Linking } from "react-native";
import {
  buttonsFor,
  payloadOf,
  PUSH_ACTIONS,
  responseOf,
  soundFileOf,
  type Notifier,
} from "./notifier.types";
import { askPermission, permissionOf } from "./phone-permission";

export const notifier: Notifier = {
  loopsSound: false,
  askPermission,
  openSettings: () => Linking.openSettings(),

  async prepare(onResponse) {
    const respond = ({
      actionIdentifier,
      notification,
    }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      const response = responseOf(
        notification.request.content.data,
        actionIdentifier
      );
      if (response) void onResponse(response);
    };
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    Notifications.addNotificationResponseReceivedListener(respond);
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) respond(launchedBy);

    for (const action of PUSH_ACTIONS) {
      await Notifications.setNotificationCategoryAsync(
        action,
        buttonsFor(action).map((name) => ({
          identifier: name,
          buttonTitle: t(`phone.action.${name}`),
          // A suspended app could not send it.
          options: { opensAppToForeground: true },
        }))
      );
    }
  },

  async status() {
    const status = await Notifications.getPermissionsAsync();
    return {
      permission: permissionOf(status),
      muted: status.granted && status.ios?.allowsSound === false,
    };
  },

  async show(message) {
    const { id, channel, title, body, action } = message;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: payloadOf(message),
        sound: soundFileOf(channel),
        ...(action && { categoryIdentifier: action.name }),
      },
      trigger: null,
    });
  },

  withdraw: (id) => Notifications.dismissNotificationAsync(id),
  withdrawAll: () => Notifications.dismissAllNotificationsAsync(),
};
