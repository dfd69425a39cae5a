import {
  AndroidVisibility,
  type NotificationAndroid,
} from "react-native-notify-kit";

export const OPEN_APP = { id: "default", launchActivity: "default" };

export const ANDROID_LOOK = {
  // The name that the expo-notifications plugin gives the icon.
  smallIcon: "notification_icon",
  visibility: AndroidVisibility.PUBLIC,
  pressAction: OPEN_APP,
} satisfies NotificationAndroid;
