import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";
import { create } from "zustand";

interface Toast {
  message: string;
  tone: "info" | "success" | "danger";
}

const MAX_TOASTS = 3;
const SHOWN_FOR_MS = { info: 6_000, success: 3_000, danger: 10_000 };

const FEEDBACK = {
  info: null,
  success: NotificationFeedbackType.Success,
  danger: NotificationFeedbackType.Error,
};

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

function dismissToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: toasts.filter((shown) => shown !== toast),
  }));
}

export function showToast(message: string, tone: Toast["tone"] = "info"): void {
  const toast = { message, tone };
  useToasts.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((shown) => shown.message !== message),
      toast,
    ].slice(-MAX_TOASTS),
  }));
  AccessibilityInfo.announceForAccessibility(message);
  const feedback = FEEDBACK[tone];
  // In a browser it would cut short an alarm that is vibrating.
  if (feedback && Platform.OS !== "web") void notificationAsync(feedback);
  setTimeout(() => dismissToast(toast), SHOWN_FOR_MS[tone]);
}

export function clearToasts(): void {
  useToasts.setState({ toasts: [] });
}
